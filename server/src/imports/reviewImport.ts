import {
  assertImportBoxLimit,
  checkImportRows,
  requireRecord,
  summarizeImportRows,
  type ImportBatch,
  type ImportListItem,
  type ImportReferences,
  type ImportRow,
  type ImportRowQuery,
  type ImportSummary,
  type Page,
} from '@tramo/domain';
import {computeSha256} from '../platform/computeSha256.ts';
import type {CommandContext, CompanyScope} from '../platform/context.ts';
import {getBatchInReview, getStoredBatch} from './importQueries.ts';
import {
  listCodeOwners,
  listNamedRecords,
  listStoredRows,
} from './importRowQueries.ts';
import {
  findLastReview,
  saveLastReview,
  type Review,
} from './lastReviewQueries.ts';

async function loadReferences(
  scope: CompanyScope,
  codes: string[],
): Promise<ImportReferences> {
  return {
    codeOwners: await listCodeOwners(scope, codes),
    namedRecords: await listNamedRecords(scope),
  };
}

function hashReferences(references: ImportReferences): string {
  return computeSha256(JSON.stringify(references));
}

/**
 * Validates the batch's rows against the company's current shipments, zones and instructions.
 * No row's result depends on a later row, so it can stop at `lastRow`.
 */
export async function reviewImportRows(
  scope: CompanyScope,
  batch: ImportListItem,
  lastRow = batch.rows,
): Promise<Review & {rows: ImportRow[]}> {
  const storedRows = await listStoredRows(scope, batch.id, 1, lastRow);
  const parsedRows = storedRows.map(row => row.content);
  assertImportBoxLimit(parsedRows);
  const codes = parsedRows.flatMap(row => row.codes);
  const references = await loadReferences(scope, codes);
  const rows = checkImportRows(parsedRows, batch, references);
  return {
    rows,
    codes,
    summary: summarizeImportRows(rows),
    referencesHash: hashReferences(references),
  };
}

/** Call it in each command that changes a batch's rows or options. */
export async function reviewChangedBatch(
  context: CommandContext,
  batchId: string,
): Promise<ImportBatch> {
  const {layout, finalSummary, ...batch} = await getBatchInReview(
    context,
    batchId,
  );
  const {rows, ...review} = await reviewImportRows(context, batch);
  await saveLastReview(context, batchId, review);
  return {...batch, ...layout, ...review.summary};
}

/** Validates the rows again only when a record that they refer to has changed. */
async function getCurrentSummary(
  scope: CompanyScope,
  batch: ImportListItem,
): Promise<ImportSummary> {
  const review = await findLastReview(scope, batch.id);
  if (
    review &&
    review.referencesHash ===
      hashReferences(await loadReferences(scope, review.codes))
  ) {
    return review.summary;
  }
  return (await reviewImportRows(scope, batch)).summary;
}

export async function getImportBatch(
  scope: CompanyScope,
  batchId: string,
): Promise<ImportBatch> {
  const {layout, finalSummary, ...batch} = await getStoredBatch(scope, batchId);
  const summary = finalSummary ?? (await getCurrentSummary(scope, batch));
  return {...batch, ...layout, ...summary};
}

export async function getImportRow(
  scope: CompanyScope,
  batchId: string,
  rowNumber: number,
): Promise<ImportRow> {
  const batch = await getBatchInReview(scope, batchId);
  const {rows} = await reviewImportRows(scope, batch, rowNumber);
  return requireRecord(rows[rowNumber - 1], 'import row', String(rowNumber));
}

export async function listImportRows(
  scope: CompanyScope,
  batchId: string,
  {status, cursor = 0, limit}: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const batch = await getStoredBatch(scope, batchId);

  async function listMatchingRows(lastRow: number): Promise<ImportRow[]> {
    const {rows} = await reviewImportRows(scope, batch, lastRow);
    return rows
      .slice(cursor)
      .filter(
        ({shipment}) => !status || status === (shipment ? 'valid' : 'invalid'),
      );
  }

  // The next rows usually fill the page, which spares validating the rest.
  const lastNearbyRow = cursor + 2 * limit;
  const nearbyRows = await listMatchingRows(lastNearbyRow);
  const matchingRows =
    nearbyRows.length > limit || lastNearbyRow >= batch.rows
      ? nearbyRows
      : await listMatchingRows(batch.rows);
  const items = matchingRows.slice(0, limit);
  return {
    items,
    nextCursor: matchingRows.length > limit ? String(items.at(-1)?.row) : null,
  };
}
