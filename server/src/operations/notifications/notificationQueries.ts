import {
  requireRecord,
  type DriverNotification,
  type NotificationContent,
  type NotifiedStop,
  type RouteSummary,
} from '@tramo/domain';
import type {
  CompanyScope,
  RequestContext,
  TimedScope,
} from '../../platform/context.ts';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../platform/db/query.ts';

/** The stored `stops`, less the carried boxes that have since been delivered or scanned back. */
const CURRENT_STOPS = `(
  SELECT jsonb_agg(
           stop || jsonb_build_object('carriedBoxCount', least((stop ->> 'carriedBoxCount')::int, carried.box_count))
           ORDER BY stop_index)
  FROM jsonb_array_elements(notifications.stops) WITH ORDINALITY AS notified (stop, stop_index)
  CROSS JOIN LATERAL (
    SELECT count(*) AS box_count FROM boxes
    WHERE company_id = $1 AND shipment_id = (stop ->> 'shipmentId')::uuid AND state = 'on_vehicle'
  ) carried)`;

const SELECT_NOTIFICATIONS = `
  SELECT notifications.id, notifications.type, route_id, routes.number AS route_number,
         stops -> 0 ->> 'shipmentId' AS shipment_id, ${CURRENT_STOPS} AS stops,
         changes, other_driver_name, notifications.created_at
  FROM notifications
  JOIN routes ON routes.company_id = $1 AND routes.id = route_id
  WHERE notifications.company_id = $1`;

/** Reports another driver's notification as absent. */
export async function getOwnNotification(
  {db, companyId, actor}: RequestContext,
  notificationId: string,
): Promise<DriverNotification> {
  const notification = await queryOptionalRow<DriverNotification>(
    db,
    `${SELECT_NOTIFICATIONS} AND notifications.id = $2 AND notifications.driver_id = $3`,
    [companyId, notificationId, actor.id],
  );
  return requireRecord(notification, 'notification', notificationId);
}

/** Returns those that the caller has not acknowledged, oldest first, also of closed routes. */
export function listOwnNotifications({
  db,
  companyId,
  actor,
}: RequestContext): Promise<DriverNotification[]> {
  return queryRows(
    db,
    `${SELECT_NOTIFICATIONS} AND notifications.driver_id = $2 AND acknowledged_at IS NULL ORDER BY creation_order`,
    [companyId, actor.id],
  );
}

/** Returns those that the route's driver has not acknowledged, oldest first. */
export function listNotificationsOfRoute(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<DriverNotification[]> {
  return queryRows(
    db,
    `${SELECT_NOTIFICATIONS} AND route_id = $2 AND acknowledged_at IS NULL ORDER BY creation_order`,
    [companyId, routeId],
  );
}

export function insertNotification(
  {db, companyId, now}: TimedScope,
  route: Pick<RouteSummary, 'id' | 'driverId'>,
  stops: NotifiedStop[],
  {type, changes = [], otherDriverName}: NotificationContent,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO notifications (company_id, route_id, driver_id, type, stops, changes, other_driver_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      companyId,
      route.id,
      route.driverId,
      type,
      JSON.stringify(stops),
      changes,
      otherDriverName,
      now,
    ],
  );
}

/** A repeated acknowledgment keeps the time of the first. */
export function updateAcknowledgment(
  {db, companyId, now}: RequestContext,
  notificationId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE notifications SET acknowledged_at = coalesce(acknowledged_at, $3) WHERE company_id = $1 AND id = $2',
    [companyId, notificationId, now],
  );
}

/** Acknowledges the route's notifications of `type`, or only those about `stopId`, because a newer one supersedes them. */
export function updateSupersededNotifications(
  {db, companyId, now}: RequestContext,
  routeId: string,
  type: DriverNotification['type'],
  stopId?: string,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE notifications SET acknowledged_at = $4
     WHERE company_id = $1 AND route_id = $2 AND type = $3 AND acknowledged_at IS NULL
       AND ($5::text IS NULL OR stops -> 0 ->> 'id' = $5)`,
    [companyId, routeId, type, now, stopId],
  );
}
