import {readFile} from 'node:fs/promises';
import {
  assertBelowLimit,
  assertClientIsActive,
  type ImportBatch,
  type NewImport,
} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import type {UploadedFile} from '../platform/http/readRequest.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {countOpenImports, insertImportBatch} from './importQueries.ts';
import {insertImportRows, listNamedRecords} from './importRowQueries.ts';
import {locateImportRows} from './locateImportRows.ts';
import parseManifestTask from './parseManifestTask.ts';
import {findSavedChoices} from './savedChoiceQueries.ts';
import {getImportBatch} from './validateImport.ts';

export async function createImport(
  context: RequestContext,
  newImport: NewImport,
  upload: UploadedFile,
): Promise<ImportBatch> {
  assertBelowLimit('openImports', await countOpenImports(context));
  const file = {name: upload.name, bytes: await readFile(upload.path)};
  const {clientId, sheetName} = newImport;
  const manifest = await context.dependencies.workerPool.runTask(
    context,
    parseManifestTask,
    {
      file: {...file, sheetName},
      clientId,
      company: context.company,
      namedRecords: await listNamedRecords(context),
      savedChoices: await findSavedChoices(context, clientId),
      choices: newImport,
    },
  );
  const rows = await locateImportRows(context, manifest.rows);

  return runCommand(context, async commandContext => {
    assertClientIsActive(await getClient(commandContext, clientId));
    assertBelowLimit('openImports', await countOpenImports(commandContext));
    const batchId = await insertImportBatch(
      commandContext,
      newImport,
      file,
      manifest,
    );
    await insertImportRows(commandContext, batchId, rows);
    return getImportBatch(commandContext, batchId);
  });
}
