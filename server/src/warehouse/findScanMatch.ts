import {
  normalizeCode,
  requireScanMatch,
  type ScanMatch,
  type Shipment,
} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {queryRows} from '../db/query.ts';
import {attachBoxes, SELECT_SHIPMENTS} from '../shipments/shipmentQueries.ts';

/** Throws `unknown_code` when no box or shipment of the company matches. */
export async function findScanMatch(
  scope: CompanyScope,
  scannedCode: string,
): Promise<ScanMatch> {
  const shipments = await queryRows<Shipment>(
    scope.db,
    `${SELECT_SHIPMENTS}
     WHERE shipments.company_id = $1 AND shipments.id IN (
       SELECT shipment_id FROM boxes WHERE company_id = $1 AND upper(barcode) = $2
       UNION ALL
       SELECT id FROM shipments WHERE company_id = $1 AND upper(tracking_code) = $2)`,
    [scope.companyId, normalizeCode(scannedCode)],
  );
  return requireScanMatch(scannedCode, await attachBoxes(scope, shipments));
}
