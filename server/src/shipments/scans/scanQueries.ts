import {
  getCodeCandidates,
  getOriginalForm,
  normalizeCode,
  requireScanMatch,
  type CodeScan,
  type ScanMatch,
  type Shipment,
  type ShipmentWithBoxes,
  type TrackingCodes,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryFilteredRows,
  queryRows,
} from '../../platform/db/query.ts';
import {
  attachBoxes,
  getShipments,
  SELECT_SHIPMENTS,
} from '../shipmentQueries.ts';

/** Longer than any barcode. A 2D code can exceed the size of an index entry, so its prefix stands for it. */
const MAX_LOOKUP_KEY_LENGTH = 200;

interface ScanAlias {
  shipmentId: string;
  lookupKey: string;
}

/** Two codes can match only if they share one of these keys. */
function getLookupKeys(code: string): string[] {
  return [...new Set([normalizeCode(code), ...getCodeCandidates(code)])].map(
    key => key.slice(0, MAX_LOOKUP_KEY_LENGTH),
  );
}

export function getCodeAliases(shipmentId: string, code: string): ScanAlias[] {
  return getLookupKeys(code).map(lookupKey => ({shipmentId, lookupKey}));
}

/** Barcodes and tracking codes have their own indexes, so most of them need no alias. */
export function getBarcodeAliases(
  shipmentId: string,
  barcodes: string[],
): ScanAlias[] {
  return barcodes.flatMap(barcode =>
    getCodeAliases(shipmentId, barcode).filter(
      ({lookupKey}) => lookupKey !== normalizeCode(barcode),
    ),
  );
}

/** Returns the aliases of the shipment's own `codes`, and of the forms in which its client wrote them. */
export function getShipmentAliases(
  shipment: TrackingCodes & {id: string},
  codes: string[],
): ScanAlias[] {
  const originalForms = shipment.originalCode
    ? codes.map(code => getOriginalForm(shipment, code))
    : [];
  return [
    ...getBarcodeAliases(shipment.id, codes),
    ...originalForms.flatMap(code => getCodeAliases(shipment.id, code)),
  ];
}

export async function insertScanAliases(
  {db, companyId}: CompanyScope,
  aliases: ScanAlias[],
): Promise<void> {
  if (aliases.length === 0) {
    return;
  }
  await executeStatement(
    db,
    `INSERT INTO scan_aliases (company_id, lookup_key, shipment_id)
     SELECT $1, * FROM unnest($2::text[], $3::uuid[])
     ON CONFLICT DO NOTHING`,
    [companyId, ...extractColumns(aliases, ['lookupKey', 'shipmentId'])],
  );
}

/** Returns an array of the ids of the shipments that have `lookupKey`, an SQL expression such as 'ANY($2)'. */
function buildOwnerIds(lookupKey: string): string {
  return `ARRAY(
    SELECT shipment_id FROM boxes WHERE company_id = $1 AND upper(barcode) = ${lookupKey}
    UNION ALL
    SELECT id FROM shipments WHERE company_id = $1 AND upper(tracking_code) = ${lookupKey}
    UNION ALL
    SELECT shipment_id FROM scan_aliases WHERE company_id = $1 AND lookup_key = ${lookupKey})`;
}

/** Returns the shipments that may have one of `codes` in any spelling. `createCodeIndex` tells which do. */
export async function listCodeOwners(
  scope: CompanyScope,
  codes: string[],
): Promise<ShipmentWithBoxes[]> {
  // A subquery per key keeps the plan at index lookups, also with the stale statistics that follow a large import.
  const owners = await queryFilteredRows<{id: string}>(
    scope.db,
    `SELECT DISTINCT unnest(${buildOwnerIds('code_key')}) AS id FROM unnest($2::text[]) AS code_key`,
    [scope.companyId, codes.flatMap(getLookupKeys)],
  );
  return getShipments(
    scope,
    owners.map(owner => owner.id),
  );
}

/** Returns the few shipments that share a lookup key with the scanned code, for the domain's matching. */
export async function listScanCandidates(
  scope: CompanyScope,
  {code, shipmentId}: CodeScan,
): Promise<ShipmentWithBoxes[]> {
  const shipments = await queryRows<Shipment>(
    scope.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND shipments.id = ANY(${buildOwnerIds('ANY($2)')})`,
    [scope.companyId, getLookupKeys(code)],
  );
  return attachBoxes(
    scope,
    shipments.filter(({id}) => !shipmentId || id === shipmentId),
  );
}

/** Throws `unknown_code` or `ambiguous_code` unless exactly one box or shipment of the company matches. */
export async function getScanMatch(
  scope: CompanyScope,
  scan: CodeScan,
): Promise<ScanMatch> {
  return requireScanMatch(scan.code, await listScanCandidates(scope, scan));
}
