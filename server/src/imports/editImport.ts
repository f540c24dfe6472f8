import {
  DomainError,
  type ColumnMapping,
  type ImportBatch,
  type ImportChanges,
} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {
  getImportFileBytes,
  getOpenBatch,
  updateImportBatch,
} from './importQueries.ts';
import {
  deleteImportRowsAfter,
  listNamedRecords,
  listStoredRows,
  updateImportRows,
} from './importRowQueries.ts';
import {locateImportRows} from './locateImportRows.ts';
import {diffMapping, mergeLayouts} from './mapping/savedChoices.ts';
import parseManifestTask from './parseManifestTask.ts';
import {findSavedChoices, upsertSavedChoices} from './savedChoiceQueries.ts';
import {getImportBatch} from './validateImport.ts';

/** Reads the batch's file again with `changes` and `columnMapping`, which also apply to the client's later files. */
async function rereadImport(
  context: RequestContext,
  batchId: string,
  changes: ImportChanges,
  columnMapping?: ColumnMapping,
): Promise<ImportBatch> {
  const {clientId, fileName, sheetName, layout} = await getOpenBatch(
    context,
    batchId,
  );
  const mappingDiff = columnMapping && diffMapping(layout, columnMapping);
  const storedRows = await listStoredRows(context, batchId);
  const bytes = await getImportFileBytes(context, batchId);
  const manifest = await context.dependencies.workerPool.runTask(
    context,
    parseManifestTask,
    {
      file: {name: fileName, bytes, sheetName},
      clientId,
      company: context.company,
      namedRecords: await listNamedRecords(context),
      savedChoices: await findSavedChoices(context, clientId),
      choices: mergeLayouts(layout, {
        ...changes,
        mapping: mappingDiff?.settledMapping,
      }),
      headerRow: changes.headerRow ?? layout.headerRow,
      editedRows: storedRows.map(({content: {row, fileRow, edits}}) => ({
        row,
        fileRow,
        edits,
      })),
    },
  );
  const rows = await locateImportRows(context, manifest.rows);

  return runCommand(context, async commandContext => {
    await getOpenBatch(commandContext, batchId);
    await updateImportRows(commandContext, batchId, storedRows, rows);
    await deleteImportRowsAfter(commandContext, batchId, rows.length);
    await updateImportBatch(commandContext, batchId, {
      ...changes,
      layout: manifest.layout,
      rowCount: rows.length,
    });
    // Another header row gives another layout key, and the former row must not be found as the header again.
    await upsertSavedChoices(
      commandContext,
      clientId,
      {
        savedMapping: mappingDiff?.changedMapping ?? {},
        savedLayouts: {[manifest.layout.layoutKey]: manifest.savedLayout},
      },
      layout.layoutKey,
    );
    return getImportBatch(commandContext, batchId);
  });
}

export async function setColumnMapping(
  context: RequestContext,
  batchId: string,
  columnMapping: ColumnMapping,
): Promise<ImportBatch> {
  const {layout} = await getOpenBatch(context, batchId);
  if (columnMapping.length !== layout.columns.length) {
    throw new DomainError(
      'invalid_request',
      `Expected one entry per column: columnMapping.length=${columnMapping.length}, columnCount=${layout.columns.length}`,
      {fields: ['columnMapping']},
    );
  }
  return rereadImport(context, batchId, {}, columnMapping);
}

export function editImport(
  context: RequestContext,
  batchId: string,
  changes: ImportChanges,
): Promise<ImportBatch> {
  const {defaultType, serviceDate, ...readingChanges} = changes;
  if (Object.keys(readingChanges).length > 0) {
    return rereadImport(context, batchId, changes);
  }
  return runCommand(context, async commandContext => {
    await getOpenBatch(commandContext, batchId);
    await updateImportBatch(commandContext, batchId, {
      defaultType,
      serviceDate,
    });
    return getImportBatch(commandContext, batchId);
  });
}
