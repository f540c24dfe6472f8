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
import {deleteImportRowsAfter, upsertImportRows} from './importRowQueries.ts';
import {diffMapping, mergeLayouts} from './mapping/savedChoices.ts';
import previewImportTask from './previewImportTask.ts';
import {upsertSavedChoices} from './savedChoiceQueries.ts';
import {getImportBatch} from './validateImport.ts';

/** Reads the batch's file again with `changes` and `columnMapping`, which also apply to the client's later files. */
async function rereadImport(
  context: RequestContext,
  batchId: string,
  changes: ImportChanges,
  columnMapping?: ColumnMapping,
): Promise<ImportBatch> {
  const batch = await getOpenBatch(context, batchId);
  const {clientId, fileName, sheetName, layout} = batch;
  const mappingDiff = columnMapping && diffMapping(layout, columnMapping);
  const bytes = await getImportFileBytes(context, batchId);
  const preview = await context.dependencies.workerPool.runTask(
    context,
    previewImportTask,
    {
      company: context.company,
      batchId,
      options: {...batch, ...changes},
      file: {name: fileName, bytes, sheetName},
      choices: mergeLayouts(layout, {
        ...changes,
        mapping: mappingDiff?.settledMapping,
      }),
      headerRow: changes.headerRow ?? layout.headerRow,
    },
  );

  return runCommand(context, async commandContext => {
    await getOpenBatch(commandContext, batchId);
    await upsertImportRows(commandContext, batchId, preview.rowChunks);
    await deleteImportRowsAfter(commandContext, batchId, preview.rowCount);
    await updateImportBatch(commandContext, batchId, {
      ...changes,
      layout: preview.layout,
      rowCount: preview.rowCount,
    });
    // Another header row gives another layout key, and the former row must not be found as the header again.
    await upsertSavedChoices(
      commandContext,
      clientId,
      {
        savedMapping: mappingDiff?.changedMapping ?? {},
        savedLayouts: {[preview.layout.layoutKey]: preview.savedLayout},
      },
      layout.layoutKey,
    );
    return getImportBatch(commandContext, batchId, preview.summary);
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
