import type {Shipment} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

/** Records that the delivery took the boxes of the pickup. */
export function updateDeliveryPickup(
  {db, companyId}: CompanyScope,
  deliveryId: string,
  pickupId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipments SET pickup_id = $3 WHERE company_id = $1 AND id = $2',
    [companyId, deliveryId, pickupId],
  );
}

export function listPickupDeliveries(
  {db, companyId}: CompanyScope,
  pickupId: string,
): Promise<Pick<Shipment, 'id' | 'trackingCode' | 'state'>[]> {
  return queryRows(
    db,
    'SELECT id, tracking_code, state FROM shipments WHERE company_id = $1 AND pickup_id = $2',
    [companyId, pickupId],
  );
}
