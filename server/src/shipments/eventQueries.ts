import type {NewShipmentEvent, ShipmentEvent} from '@tramo/domain';
import type {ChangeContext, CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

export async function appendShipmentEvents(
  context: ChangeContext,
  shipmentIds: string[],
  {type, route, details = {}, occurredAt}: NewShipmentEvent,
): Promise<void> {
  const {db, companyId, actor, now} = context;
  await executeStatement(
    db,
    `INSERT INTO shipment_events (company_id, shipment_id, type, user_id, route_id, route_number, details, at, occurred_at)
     SELECT $1, unnest($2::uuid[]), $3, $4, $5, $6, $7, $8, $9`,
    [
      companyId,
      shipmentIds,
      type,
      actor?.id,
      route?.id,
      route?.number,
      details,
      now,
      occurredAt,
    ],
  );
  context.publishChange({type: 'shipments_changed'});
}

/** Returns the history in the order in which it was recorded. */
export function listShipmentEvents(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<ShipmentEvent[]> {
  return queryRows(
    db,
    `SELECT shipment_events.id, type, user_id, coalesce(users.name, 'Tramo') AS user_name, route_id, route_number, details, at,
            coalesce(occurred_at, at) AS occurred_at
     FROM shipment_events
     LEFT JOIN users ON users.id = user_id
     WHERE shipment_events.company_id = $1 AND shipment_id = $2
     ORDER BY creation_order`,
    [companyId, shipmentId],
  );
}
