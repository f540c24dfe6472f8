import {getCodeCandidates, normalizeCode} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement, extractColumns} from '../../platform/db/query.ts';

/** Longer than any barcode. A 2D code can exceed the size of an index entry, so its prefix stands for it. */
const MAX_LOOKUP_KEY_LENGTH = 200;

interface ScanAlias {
  shipmentId: string;
  lookupKey: string;
}

/** Two codes can match only if they share one of these keys. */
export function getLookupKeys(code: string): string[] {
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
  barcode: string,
): ScanAlias[] {
  return getCodeAliases(shipmentId, barcode).filter(
    ({lookupKey}) => lookupKey !== normalizeCode(barcode),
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
