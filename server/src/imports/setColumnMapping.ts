import {DomainError, type ColumnMapping, type ImportBatch} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {
  getImportFileBytes,
  getOpenBatch,
  updateImportBatch,
  upsertSavedMapping,
} from './importQueries.ts';
import {listStoredRows, updateImportRows} from './importRowQueries.ts';
import {locateImportRows} from './locateImportRows.ts';
import parseManifestTask from './parseManifest.ts';
import {createSavedMapping} from './parsing/columnMapping.ts';
import {getImportBatch} from './validateImport.ts';

/** Reads the batch's file again with `columnMapping`, which also applies to the client's later files. */
export async function setColumnMapping(
  context: RequestContext,
  batchId: string,
  columnMapping: ColumnMapping,
): Promise<ImportBatch> {
  const {clientId, fileName, sheetName, layout} = await getOpenBatch(
    context,
    batchId,
  );
  const headers = layout.columns.map(column => column.header);
  if (columnMapping.length !== headers.length) {
    throw new DomainError(
      'invalid_request',
      `Expected one entry per column: columnMapping.length=${columnMapping.length}, columnCount=${headers.length}`,
      {fields: ['columnMapping']},
    );
  }

  const savedMapping = createSavedMapping(headers, columnMapping);
  const storedRows = await listStoredRows(context, batchId);
  const bytes = await getImportFileBytes(context, batchId);
  const manifest = await context.dependencies.workerPool.runTask(
    parseManifestTask,
    {
      file: {name: fileName, bytes, sheetName},
      clientId,
      company: context.company,
      savedMapping,
      editsByRow: storedRows.map(row => row.content.edits),
    },
  );
  const rows = await locateImportRows(context, manifest.rows);

  return runCommand(context, async commandContext => {
    await getOpenBatch(commandContext, batchId);
    await updateImportRows(commandContext, batchId, storedRows, rows);
    await updateImportBatch(commandContext, batchId, {layout: manifest.layout});
    await upsertSavedMapping(commandContext, clientId, savedMapping);
    return getImportBatch(commandContext, batchId);
  });
}
