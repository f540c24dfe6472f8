import {
  getScopedDriverId,
  getTravelModel,
  groupBy,
  type NewRoute,
  type Page,
  type Route,
  type RouteQuery,
  type RouteState,
  type RouteSummary,
} from '@tramo/domain';
import {updateRouteCounter} from '../../accounts/companies/companyQueries.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryRow,
  queryRows,
  queryFilteredRows,
} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';
import {listBoxesToReturn} from './heldBoxQueries.ts';
import {
  ACTIVE_STOP_CONDITION,
  STOP_FAILURE_CAUSE,
} from './stops/stopOutcomeQueries.ts';
import {listStopsOfRoutes} from './stops/stopQueries.ts';

// Expressions on a row of `routes` that is joined with its driver and its company.
export const ROUTE_END_POINT =
  'to_lat_lng(coalesce(return_lat, depot_lat), coalesce(return_lng, depot_lng))';
export const ROUTE_SHIFT_START =
  'coalesce(planned_shift_start, users.shift_start, companies.shift_start)';

/** Selects the `RouteSummary` rows of company $1; append further conditions with AND. */
export const SELECT_ROUTE_SUMMARIES = `
  SELECT routes.id, number, driver_id, users.name AS driver_name, users.phone AS driver_phone,
         date, routes.type, routes.state, start_stop_id, next_stop_id,
         (SELECT count(*) FROM notifications WHERE company_id = $1 AND route_id = routes.id AND acknowledged_at IS NULL)
           AS unseen_notification_count,
         ${ROUTE_END_POINT} AS end_point, ${ROUTE_SHIFT_START} AS shift_start, totals.*
  FROM routes
  JOIN users ON users.id = driver_id
  JOIN companies ON companies.id = $1
  CROSS JOIN LATERAL (
    SELECT CASE WHEN has_fixed_zone THEN fixed_zone_name ELSE mode() WITHIN GROUP (ORDER BY zones.name) END AS zone_name,
           count(*) AS stop_count,
           count(*) FILTER (WHERE stops.state = 'done') AS done_stop_count,
           count(*) FILTER (WHERE stops.state = 'failed') AS failed_stop_count,
           count(*) FILTER (WHERE ${STOP_FAILURE_CAUSE} = 'attempt_failed') AS failed_attempt_count,
           count(*) FILTER (WHERE shipments.type = 'pickup') AS pickup_stop_count,
           count(*) FILTER (WHERE dispatched_at IS NULL) AS depot_stop_count,
           count(dispatched_at) FILTER (WHERE shipments.type = 'delivery' AND stops.state <> 'done') AS undelivered_count,
           count(*) FILTER (WHERE shipments.type = 'delivery' AND ${STOP_FAILURE_CAUSE} = 'attempt_failed') AS failed_delivery_count,
           coalesce(sum(box_count) FILTER (WHERE shipments.type = 'delivery'), sum(box_count), 0) AS total_box_count,
           coalesce(sum(
             -- A box that departed and was scanned back is not awaited by the load of an added stop.
             CASE WHEN routes.state = 'dispatched' AND dispatched_at IS NOT NULL THEN box_count
                  ELSE (SELECT count(loaded_at) FROM boxes WHERE company_id = $1 AND shipment_id = shipments.id) END
           ) FILTER (WHERE shipments.type = 'delivery'), 0) AS loaded_box_count,
           coalesce(sum(weight_lb), 0) AS weight_lb,
           coalesce(sum(weight_lb) FILTER (WHERE stops.state = 'pending'), 0) AS pending_weight_lb
    FROM stops
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
    LEFT JOIN zones ON zones.company_id = $1 AND zones.id = zone_id
    WHERE stops.company_id = $1 AND route_id = routes.id AND ${ACTIVE_STOP_CONDITION}
  ) totals
  WHERE routes.company_id = $1`;

/** Matches the routes of `today`, an SQL expression, earlier ones that are still open, and every dispatched one. */
export function buildRouteOfTodayCondition(today: string): string {
  return `(routes.date = ${today}::date
    OR (routes.state <> 'closed' AND (routes.date < ${today}::date OR routes.state = 'dispatched')))`;
}

export function getRouteSummary(
  scope: CompanyScope,
  routeId: string,
): Promise<RouteSummary> {
  return queryRecord(
    scope,
    'route',
    routeId,
    `${SELECT_ROUTE_SUMMARIES} AND routes.id = $2`,
  );
}

export async function getRoute(
  context: RequestContext,
  routeId: string,
): Promise<Route> {
  const route = await getRouteSummary(context, routeId);
  return {
    ...route,
    stops: await listStopsOfRoutes(context, [routeId]),
    boxesToReturn: await listBoxesToReturn(context, route.driverId),
    travelModel: getTravelModel(context.company),
  };
}

export async function listRoutes(
  {db, company, accessScope}: RequestContext,
  query: RouteQuery,
): Promise<Page<RouteSummary>> {
  const {scope, date, state, cursor, limit} = query;
  const driverId = getScopedDriverId(accessScope) ?? query.driverId;
  const rows = await queryFilteredRows<RouteSummary>(
    db,
    `${SELECT_ROUTE_SUMMARIES}
       AND ($3::text IS NULL OR ${buildRouteOfTodayCondition('$2')})
       AND ($4::date IS NULL OR date = $4)
       AND ($5::text IS NULL OR routes.state = $5)
       AND ($6::uuid IS NULL OR driver_id = $6)
       AND ($7::uuid IS NULL OR (date, number) < (SELECT date, number FROM routes WHERE company_id = $1 AND id = $7))
     ORDER BY date DESC, number DESC
     LIMIT $8 + 1`,
    [company.id, company.today, scope, date, state, driverId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** Returns the caller's routes that are not closed, oldest first. */
export async function listAssignedRoutes(
  context: RequestContext,
): Promise<Route[]> {
  const routes = await queryRows<RouteSummary>(
    context.db,
    `${SELECT_ROUTE_SUMMARIES} AND driver_id = $2 AND routes.state <> 'closed' ORDER BY date, number`,
    [context.companyId, context.actor.id],
  );
  const stops = await listStopsOfRoutes(
    context,
    routes.map(route => route.id),
  );
  const stopsByRouteId = groupBy(stops, stop => stop.routeId);
  const boxesToReturn = await listBoxesToReturn(context, context.actor.id);
  return routes.map(route => ({
    ...route,
    stops: stopsByRouteId.get(route.id) ?? [],
    boxesToReturn,
    travelModel: getTravelModel(context.company),
  }));
}

/** Creates an empty draft with the company's next route number. */
export async function insertRoute(
  scope: CompanyScope,
  {driverId, date, type}: Omit<NewRoute, 'shipmentIds'>,
  plannedShiftStart: string | null = null,
): Promise<Pick<RouteSummary, 'id' | 'number' | 'driverId'>> {
  return queryRow(
    scope.db,
    `INSERT INTO routes (company_id, number, driver_id, date, type, planned_shift_start)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id, number, driver_id`,
    [
      scope.companyId,
      await updateRouteCounter(scope),
      driverId,
      date,
      type,
      plannedShiftStart,
    ],
  );
}

export function updateRouteState(
  {db, companyId}: CompanyScope,
  routeId: string,
  state: RouteState,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE routes SET state = $3 WHERE company_id = $1 AND id = $2',
    [companyId, routeId, state],
  );
}

/** Marks the route as dispatched, and keeps its name whatever stops it later gains or loses. */
export function updateRouteDispatch(
  {db, companyId}: CompanyScope,
  {id, zoneName}: RouteSummary,
): Promise<void> {
  return executeStatement(
    db,
    "UPDATE routes SET state = 'dispatched', has_fixed_zone = true, fixed_zone_name = $3 WHERE company_id = $1 AND id = $2",
    [companyId, id, zoneName],
  );
}

export function updateStartStop(
  {db, companyId}: CompanyScope,
  routeId: string,
  startStopId: string | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE routes SET start_stop_id = $3 WHERE company_id = $1 AND id = $2',
    [companyId, routeId, startStopId],
  );
}

export function updateRouteAssignment(
  {db, companyId}: CompanyScope,
  {id, driverId, date}: Pick<RouteSummary, 'id' | 'driverId' | 'date'>,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE routes
     SET driver_id = $3, date = $4, planned_shift_start = CASE WHEN driver_id = $3 AND date = $4 THEN planned_shift_start END
     WHERE company_id = $1 AND id = $2`,
    [companyId, id, driverId, date],
  );
}

/** The foreign key also deletes the route's stops. */
export function deleteRoute(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM routes WHERE company_id = $1 AND id = $2',
    [companyId, routeId],
  );
}
