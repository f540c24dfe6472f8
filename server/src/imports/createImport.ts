import {
  parseImportRows,
  summarizeImportRows,
  type ImportBatch,
} from '@tramo/domain';
import {getClient} from '../clients/clientQueries.ts';
import type {RequestContext} from '../context.ts';
import {runCommand} from '../db/runCommand.ts';
import type {UploadedFile} from '../http/readRequest.ts';
import {checkImportRows} from './checkImportRows.ts';
import {getImportBatch, insertImportBatch} from './importQueries.ts';
import {readManifest} from './readManifest.ts';

export async function createImport(
  context: RequestContext,
  clientId: string,
  file: UploadedFile,
): Promise<ImportBatch> {
  const cellsByRow = readManifest(file.bytes);
  const summary = summarizeImportRows(
    await checkImportRows(context, parseImportRows(clientId, cellsByRow)),
  );

  return runCommand(context, async commandContext => {
    await getClient(commandContext, clientId);
    const batchId = await insertImportBatch(commandContext, {
      clientId,
      fileName: file.name,
      cellsByRow,
      summary,
    });
    return getImportBatch(commandContext, batchId);
  });
}
