import {
  assertImportBoxLimit,
  checkImportRows,
  requireRecord,
  summarizeImportRows,
  type ImportBatch,
  type ImportListItem,
  type ImportRow,
  type ImportRowQuery,
  type Page,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {getOpenBatch, getStoredBatch} from './importQueries.ts';
import {
  listCodeOwners,
  listNamedRecords,
  listStoredRows,
} from './importRowQueries.ts';

/** Validates the batch's rows against the company's current shipments, zones and instructions. */
export async function validateImportRows(
  scope: CompanyScope,
  batch: ImportListItem,
): Promise<ImportRow[]> {
  const rows = (await listStoredRows(scope, batch.id)).map(row => row.content);
  assertImportBoxLimit(rows);
  const codes = rows.flatMap(row => row.codes);
  return checkImportRows(rows, batch, {
    codeOwners: await listCodeOwners(scope, codes),
    namedRecords: await listNamedRecords(scope),
  });
}

export async function getImportBatch(
  scope: CompanyScope,
  batchId: string,
): Promise<ImportBatch> {
  const {layout, finalSummary, ...batch} = await getStoredBatch(scope, batchId);
  const summary =
    finalSummary ?? summarizeImportRows(await validateImportRows(scope, batch));
  return {...batch, ...layout, ...summary};
}

export async function getImportRow(
  scope: CompanyScope,
  batchId: string,
  rowNumber: number,
): Promise<ImportRow> {
  const batch = await getOpenBatch(scope, batchId);
  const rows = await validateImportRows(scope, batch);
  return requireRecord(rows[rowNumber - 1], 'import row', String(rowNumber));
}

function getRowStatus({
  exclusionReason,
  shipment,
}: ImportRow): ImportRowQuery['status'] {
  if (exclusionReason) {
    return 'excluded';
  }
  return shipment ? 'valid' : 'invalid';
}

export async function listImportRows(
  scope: CompanyScope,
  batchId: string,
  {status, cursor = 0, limit}: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const batch = await getStoredBatch(scope, batchId);
  const matchingRows = (await validateImportRows(scope, batch))
    .slice(cursor)
    .filter(row => !status || status === getRowStatus(row));
  const items = matchingRows.slice(0, limit);
  return {
    items,
    nextCursor: matchingRows.length > limit ? String(items.at(-1)?.row) : null,
  };
}
