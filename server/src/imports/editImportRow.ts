import {requireRecord, type ImportBatch, type ImportEdits} from '@tramo/domain';
import type {RequestContext} from '../platform/context.ts';
import {runCommand} from '../platform/db/runCommand.ts';
import {getOpenBatch} from './importQueries.ts';
import {
  listStoredRows,
  serializeImportRows,
  upsertImportRows,
} from './importRowQueries.ts';
import {locateImportRows} from './locateImportRows.ts';
import {parseImportRow} from './parsing/parseImportRow.ts';
import {getImportBatch} from './validateImport.ts';

export async function editImportRow(
  context: RequestContext,
  batchId: string,
  rowNumber: number,
  edits: ImportEdits,
): Promise<ImportBatch> {
  const {clientId} = await getOpenBatch(context, batchId);
  const storedRows = await listStoredRows(
    context,
    batchId,
    rowNumber,
    rowNumber,
  );
  const {content} = requireRecord(
    storedRows[0],
    'import row',
    String(rowNumber),
  );
  const rows = await locateImportRows(context, [
    parseImportRow(
      {...content, edits: {...content.edits, ...edits}},
      {clientId, company: context.company},
    ),
  ]);

  return runCommand(context, async commandContext => {
    await getOpenBatch(commandContext, batchId);
    await upsertImportRows(
      commandContext,
      batchId,
      serializeImportRows(rows, storedRows),
    );
    return getImportBatch(commandContext, batchId);
  });
}
