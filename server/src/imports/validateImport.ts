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
  type Page,
  type ParsedRow,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {listCodeOwners} from '../shipments/scans/scanQueries.ts';
import {getOpenBatch, getStoredBatch} from './importQueries.ts';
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

/** Validates the batch's rows against the company's current shipments, zones and instructions. */
export async function validateImportRows(
  scope: CompanyScope,
  batch: ImportListItem,
): Promise<ImportRow[]> {
  const rows = (await listStoredRows(scope, batch.id)).map(row => row.content);
  assertImportBoxLimit(rows);
  const client = await getClient(scope, batch.clientId);
  return checkImportRows(rows, batch, {
    codePrefix: client.codePrefix,
    codeOwners: await listRowCodeOwners(scope, rows, client),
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
  const matchingRows = (await validateImportRows(scope, batch))
    .slice(cursor)
    .filter(row => !status || hasStatus(row, status));
  const items = matchingRows.slice(0, limit);
  return {
    items,
    nextCursor: matchingRows.length > limit ? String(items.at(-1)?.row) : null,
  };
}
