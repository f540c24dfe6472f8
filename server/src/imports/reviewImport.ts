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
import type {CompanyScope} from '../context.ts';
import {getBatchInReview, getStoredBatch} from './importQueries.ts';
import {
  listCodeOwners,
  listNamedRecords,
  listStoredRows,
} from './importRowQueries.ts';

/** Validates the batch's rows against the company's current shipments, zones and instructions. */
export async function reviewImportRows(
  scope: CompanyScope,
  batch: ImportListItem,
): Promise<ImportRow[]> {
  const rows = (await listStoredRows(scope, batch.id)).map(row => row.content);
  assertImportBoxLimit(rows);
  return checkImportRows(rows, batch, {
    codeOwners: await listCodeOwners(
      scope,
      rows.flatMap(row => row.codes),
    ),
    namedRecords: await listNamedRecords(scope),
  });
}

export async function getImportBatch(
  scope: CompanyScope,
  batchId: string,
): Promise<ImportBatch> {
  const {layout, finalSummary, ...batch} = await getStoredBatch(scope, batchId);
  const summary =
    finalSummary ?? summarizeImportRows(await reviewImportRows(scope, batch));
  return {...batch, ...layout, ...summary};
}

export async function getImportRow(
  scope: CompanyScope,
  batchId: string,
  rowNumber: number,
): Promise<ImportRow> {
  const rows = await reviewImportRows(
    scope,
    await getBatchInReview(scope, batchId),
  );
  return requireRecord(rows[rowNumber - 1], 'import row', String(rowNumber));
}

export async function listImportRows(
  scope: CompanyScope,
  batchId: string,
  {status, cursor = 0, limit}: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const rows = await reviewImportRows(
    scope,
    await getStoredBatch(scope, batchId),
  );
  const matchingRows = rows
    .slice(cursor)
    .filter(
      ({shipment}) => !status || status === (shipment ? 'valid' : 'invalid'),
    );
  const items = matchingRows.slice(0, limit);
  return {
    items,
    nextCursor: matchingRows.length > limit ? String(items.at(-1)?.row) : null,
  };
}
