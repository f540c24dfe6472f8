import {requireScanMatch, type ScanMatch, type Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {attachBoxes, SELECT_SHIPMENTS} from '../shipmentQueries.ts';
import {getLookupKeys} from './scanAliases.ts';

/**
 * Reads the few shipments that share a lookup key with `scannedCode`, and lets the domain choose.
 * Throws `unknown_code` unless exactly one box or shipment of the company matches.
 */
export async function findScanMatch(
  scope: CompanyScope,
  scannedCode: string,
): Promise<ScanMatch> {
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
  return requireScanMatch(scannedCode, await attachBoxes(scope, shipments));
}
