import {
  getCodeCandidates,
  normalizeCode,
  requireScanMatch,
  type ScanMatch,
  type Shipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  extractColumns,
  queryRows,
} from '../../platform/db/query.ts';
import {attachBoxes, SELECT_SHIPMENTS} from '../shipmentQueries.ts';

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

/** Returns the few shipments that share a lookup key with `scannedCode`, for the domain's matching. */
export async function listScanCandidates(
  scope: CompanyScope,
  scannedCode: string,
): Promise<ShipmentWithBoxes[]> {
  const shipments = await queryRows<Shipment>(
    scope.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND shipments.id = ANY(ARRAY(
       SELECT shipment_id FROM boxes WHERE company_id = $1 AND upper(barcode) = ANY($2)
       UNION ALL
       SELECT id FROM shipments WHERE company_id = $1 AND upper(tracking_code) = ANY($2)
       UNION ALL
       SELECT shipment_id FROM scan_aliases WHERE company_id = $1 AND lookup_key = ANY($2)))`,
    [scope.companyId, getLookupKeys(scannedCode)],
  );
  return attachBoxes(scope, shipments);
}

/** Throws `unknown_code` unless exactly one box or shipment of the company matches. */
export async function findScanMatch(
  scope: CompanyScope,
  scannedCode: string,
): Promise<ScanMatch> {
  return requireScanMatch(
    scannedCode,
    await listScanCandidates(scope, scannedCode),
  );
}
