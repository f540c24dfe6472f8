import {
  assertImportBoxLimit,
  checkImportRows,
  listRowCodes,
  requireRecord,
  summarizeImportRows,
  type Client,
  type ImportBatch,
  type ImportListItem,
  type ImportRow,
  type ImportRowQuery,
  type ImportSummary,
  type Page,
  type ParsedRow,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {listCodeOwners} from '../shipments/scans/scanQueries.ts';
import {
  getOpenBatch,
  getStoredBatch,
  type BatchOptions,
} from './importQueries.ts';
import {listNamedRecords, listStoredRows} from './importRowQueries.ts';

/** The code of a row that is saved as new depends on the owners found so far, and can have an owner too. */
async function listRowCodeOwners(
  scope: CompanyScope,
  rows: ParsedRow[],
  client: Client,
  knownOwners: ShipmentWithBoxes[] = [],
): Promise<ShipmentWithBoxes[]> {
  const knownIds = new Set(knownOwners.map(owner => owner.id));
  const newOwners = (
    await listCodeOwners(scope, listRowCodes(rows, client, knownOwners))
  ).filter(owner => !knownIds.has(owner.id));
  const owners = [...knownOwners, ...newOwners];
  const renamedRows = rows.filter(
    row => row.edits.resolution?.action === 'save_as_new',
  );
  return newOwners.length > 0 && renamedRows.length > 0
    ? listRowCodeOwners(scope, renamedRows, client, owners)
    : owners;
}

/** Validates `rows` against the company's current shipments, zones and instructions. */
export async function validateParsedRows(
  scope: CompanyScope,
  options: BatchOptions,
  rows: ParsedRow[],
): Promise<ImportRow[]> {
  assertImportBoxLimit(rows);
  const client = await getClient(scope, options.clientId);
  return checkImportRows(rows, options, {
    codePrefix: client.codePrefix,
    codeOwners: await listRowCodeOwners(scope, rows, client),
    namedRecords: await listNamedRecords(scope),
  });
}

/** No row's result depends on a later row, so a caller can stop at `lastRow`. */
export async function validateImportRows(
  scope: CompanyScope,
  batch: ImportListItem,
  lastRow?: number,
): Promise<ImportRow[]> {
  const storedRows = await listStoredRows(scope, batch.id, 1, lastRow);
  return validateParsedRows(
    scope,
    batch,
    storedRows.map(row => row.content),
  );
}

/** Validates every row of an open batch, unless the caller has just done so and passes `knownSummary`. */
export async function getImportBatch(
  scope: CompanyScope,
  batchId: string,
  knownSummary?: ImportSummary,
): Promise<ImportBatch> {
  const {layout, finalSummary, ...batch} = await getStoredBatch(scope, batchId);
  const summary =
    finalSummary ??
    knownSummary ??
    summarizeImportRows(await validateImportRows(scope, batch));
  return {...batch, ...layout, ...summary};
}

export async function getImportRow(
  scope: CompanyScope,
  batchId: string,
  rowNumber: number,
): Promise<ImportRow> {
  const batch = await getOpenBatch(scope, batchId);
  const rows = await validateImportRows(scope, batch, rowNumber);
  return requireRecord(rows[rowNumber - 1], 'import row', String(rowNumber));
}

function hasStatus(
  {exclusionReason, shipment}: ImportRow,
  status: ImportRowQuery['status'],
): boolean {
  return exclusionReason
    ? status === 'excluded'
    : status === 'included' || status === (shipment ? 'valid' : 'invalid');
}

export async function listImportRows(
  scope: CompanyScope,
  batchId: string,
  {status, cursor = 0, limit}: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const batch = await getStoredBatch(scope, batchId);
  const lastRow = status ? batch.rows : cursor + limit + 1;
  const matchingRows = (await validateImportRows(scope, batch, lastRow))
    .slice(cursor)
    .filter(row => !status || hasStatus(row, status));
  const items = matchingRows.slice(0, limit);
  return {
    items,
    nextCursor: matchingRows.length > limit ? String(items.at(-1)?.row) : null,
  };
}
