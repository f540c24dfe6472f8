import {
  requireScanMatch,
  type CodeScan,
  type ScanMatch,
  type Shipment,
  type ShipmentWithBoxes,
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
import {getLookupKeys, type ScanAlias} from './scanAliases.ts';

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
