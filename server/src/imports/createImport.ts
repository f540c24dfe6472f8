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
import {upsertImportRows} from './importRowQueries.ts';
import previewImportTask from './previewImportTask.ts';
import {getImportBatch} from './validateImport.ts';

export async function createImport(
  context: RequestContext,
  newImport: NewImport,
  upload: UploadedFile,
): Promise<ImportBatch> {
  assertBelowLimit('openImports', await countOpenImports(context));
  const {company, dependencies} = context;
  const {
    clientId,
    sheetName,
    defaultType = 'delivery',
    serviceDate = company.today,
  } = newImport;
  const options = {clientId, defaultType, serviceDate};
  const file = {
    name: upload.name,
    bytes: await readFile(upload.path),
    sheetName,
  };
  const preview = await dependencies.workerPool.runTask(
    context,
    previewImportTask,
    {company, options, file, choices: newImport},
  );

  return runCommand(context, async commandContext => {
    assertClientIsActive(await getClient(commandContext, clientId));
    assertBelowLimit('openImports', await countOpenImports(commandContext));
    const batchId = await insertImportBatch(
      commandContext,
      options,
      file,
      preview,
    );
    await upsertImportRows(commandContext, batchId, preview.rowChunks);
    return getImportBatch(commandContext, batchId, preview.summary);
  });
}
