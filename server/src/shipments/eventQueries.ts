import type {NewShipmentEvent, ShipmentEvent} from '@tramo/domain';
import type {ChangeContext, CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

export async function appendShipmentEvents(
  context: ChangeContext,
  shipmentIds: string[],
  event: NewShipmentEvent,
): Promise<void> {
  const {db, companyId, actor, now} = context;
  const {type, route, details = {}, occurredAt} = event;
  const actorColumn = actor?.role === 'apiKey' ? 'api_key_id' : 'user_id';
  await executeStatement(
    db,
    `INSERT INTO shipment_events (company_id, shipment_id, type, ${actorColumn}, route_id, route_number, details, at, occurred_at)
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
  context.publishEvent(shipmentIds, event);
  context.publishChange({type: 'shipments_changed'});
}

/** Returns the history in the order in which it was recorded. */
export function listShipmentEvents(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<ShipmentEvent[]> {
  return queryRows(
    db,
    `SELECT id, type, route_id, route_number, details, at, coalesce(occurred_at, at) AS occurred_at,
            coalesce(user_id, api_key_id) AS user_id,
            coalesce((SELECT name FROM users WHERE id = user_id),
                     (SELECT name FROM api_keys WHERE company_id = $1 AND id = api_key_id), 'Tramo') AS user_name
     FROM shipment_events
     WHERE company_id = $1 AND shipment_id = $2
     ORDER BY creation_order`,
    [companyId, shipmentId],
  );
}
