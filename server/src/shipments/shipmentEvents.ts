import type {
  RouteSummary,
  ShipmentEvent,
  ShipmentEventType,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

export interface NewShipmentEvent {
  type: ShipmentEventType;
  route?: Pick<RouteSummary, 'id' | 'number'>;
  details?: ShipmentEvent['details'];
}

export async function appendShipmentEvents(
  context: CommandContext,
  shipmentIds: string[],
  {type, route, details = {}}: NewShipmentEvent,
): Promise<void> {
  const {db, companyId, user, now} = context;
  await executeStatement(
    db,
    `INSERT INTO shipment_events (company_id, shipment_id, type, user_id, route_id, route_number, details, at)
     SELECT $1, unnest($2::uuid[]), $3, $4, $5, $6, $7, $8`,
    [
      companyId,
      shipmentIds,
      type,
      user.id,
      route?.id,
      route?.number,
      details,
      now,
    ],
  );
  context.publishChange({type: 'shipments_changed'});
}

/** Returns the history, oldest first. The first event comes from the shipment's own row, which spares an import a row per shipment. */
export function listShipmentEvents(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<ShipmentEvent[]> {
  return queryRows(
    db,
    `SELECT type, user_id, users.name AS user_name, route_id, route_number, details, at
     FROM (
       SELECT creation_order, type, user_id, route_id, route_number, details, at
       FROM shipment_events WHERE company_id = $1 AND shipment_id = $2
       UNION ALL
       SELECT 0, 'manifested', created_by, NULL, NULL, '{}', created_at
       FROM shipments WHERE company_id = $1 AND id = $2
     ) events
     JOIN users ON users.id = user_id
     ORDER BY creation_order`,
    [companyId, shipmentId],
  );
}
