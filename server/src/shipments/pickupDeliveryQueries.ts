import type {Shipment} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows, queryValue} from '../platform/db/query.ts';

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

/** Such a box was received by the creation of its delivery, and by no scan. */
export function isBoxFromPickup(
  {db, companyId}: CompanyScope,
  boxId: string,
): Promise<boolean> {
  return queryValue(
    db,
    `SELECT EXISTS (
       SELECT FROM boxes
       JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
       WHERE boxes.company_id = $1 AND boxes.id = $2 AND pickup_id IS NOT NULL AND received_at = shipments.created_at)`,
    [companyId, boxId],
  );
}

/** Returns true when the delivery's pickup was voided after the delivery took its boxes. */
export function hasVoidedPickup(
  {db, companyId}: CompanyScope,
  deliveryId: string,
): Promise<boolean> {
  // A void makes the relabeled boxes expected again, and only a void allows a later delivery.
  return queryValue(
    db,
    `SELECT pickup_id IS NOT NULL AND (
              NOT EXISTS (SELECT FROM boxes WHERE company_id = $1 AND shipment_id = pickup_id AND state = 'relabeled')
              OR EXISTS (
                SELECT FROM shipments later
                WHERE company_id = $1 AND pickup_id = shipments.pickup_id AND creation_order > shipments.creation_order)
            )
     FROM shipments
     WHERE company_id = $1 AND id = $2`,
    [companyId, deliveryId],
  );
}
