import type {BoxToReturn, BoxToUnload, MissingBox} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {MISSING_BOX_COLUMNS} from '../../shipments/boxes/boxQueries.ts';

/**
 * The boxes on a vehicle whose route has neither a pending stop for them nor a delivery in review.
 * Append further conditions with AND.
 */
const FROM_BOXES_TO_RETURN = `
  FROM boxes
  JOIN shipments ON shipments.company_id = $1 AND shipments.id = boxes.shipment_id
  WHERE boxes.company_id = $1 AND (
    SELECT route_id = holder_route_id FROM stops
    WHERE company_id = $1 AND shipment_id = boxes.shipment_id AND state = 'pending'
  ) IS NOT TRUE AND NOT EXISTS (
    SELECT FROM proofs
    JOIN stops ON stops.company_id = $1 AND stops.id = stop_id AND route_id = holder_route_id
    WHERE proofs.company_id = $1 AND proofs.shipment_id = boxes.shipment_id AND kind = 'delivered' AND status = 'pending_review')`;

export function listBoxesToReturn(
  {db, companyId}: CompanyScope,
  driverId: string,
): Promise<BoxToReturn[]> {
  return queryRows(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}, holder_route_id AS route_id
     ${FROM_BOXES_TO_RETURN} AND holder_driver_id = $2
     ORDER BY tracking_code, boxes.number`,
    [companyId, driverId],
  );
}

export function listBoxesToUnload(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<BoxToUnload[]> {
  return queryRows(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}, greatest(
              (SELECT max(seq) FROM stops WHERE company_id = $1 AND route_id = $2 AND shipment_id = shipments.id),
              (SELECT max(seq) FROM removed_stops WHERE company_id = $1 AND route_id = $2 AND shipment_id = shipments.id)
            ) AS former_seq
     ${FROM_BOXES_TO_RETURN} AND holder_route_id = $2
     ORDER BY former_seq, tracking_code, boxes.number`,
    [companyId, routeId],
  );
}

/** Returns the boxes that every driver must return, by driver name. */
export function listAllBoxesToReturn({
  db,
  companyId,
}: CompanyScope): Promise<
  (MissingBox & {driverId: string; driverName: string})[]
> {
  return queryRows(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}, holder_driver_id AS driver_id,
            (SELECT name FROM users WHERE id = holder_driver_id) AS driver_name
     ${FROM_BOXES_TO_RETURN} AND holder_driver_id IS NOT NULL
     ORDER BY driver_name, tracking_code, boxes.number`,
    [companyId],
  );
}
