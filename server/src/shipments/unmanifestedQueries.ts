import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryValue} from '../platform/db/query.ts';

/** Records that Receiving created the shipment for a box on no manifest. */
export function updateShipmentAsUnmanifested(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET is_unmanifested = true WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId],
  );
}

export function isShipmentUnmanifested(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<boolean> {
  return queryValue(
    db,
    'SELECT is_unmanifested FROM shipments WHERE company_id = $1 AND id = $2',
    [companyId, shipmentId],
  );
}
