import {
  getTravelModel,
  groupBy,
  type EstimableRoute,
  type EstimableStop,
  type RoadStatus,
  type RouteState,
  type TimedPosition,
  type TripDestination,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {ROUTE_END_POINT, ROUTE_SHIFT_START} from '../routes/routeQueries.ts';
import {ACTIVE_STOP_CONDITION} from '../routes/stops/stopOutcomeQueries.ts';
import {
  STOP_VISITED_AT,
  VISIT_ORDER,
  VISIT_PROOF_CONDITION,
} from '../routes/stops/visitOrderQueries.ts';

const RECENT_PROOF_COUNT = 2000;

export type EstimateScope = CompanyScope &
  Pick<RequestContext, 'company' | 'now'>;

type StopRow = Omit<EstimableStop, 'shipment'> &
  TripDestination & {routeId: string};

/** Returns the routes in one of the open `states`, with only the fields that an estimate needs. Null is every driver. */
export async function listEstimableRoutes(
  {db, company}: EstimateScope,
  driverIds: string[] | null,
  states: RouteState[],
): Promise<EstimableRoute[]> {
  const routes = await queryRows<Omit<EstimableRoute, 'stops' | 'travelModel'>>(
    db,
    `SELECT routes.id, number, driver_id, date, state, next_stop_id,
            ${ROUTE_END_POINT} AS end_point, ${ROUTE_SHIFT_START} AS shift_start
     FROM routes
     JOIN users ON users.id = driver_id
     JOIN companies ON companies.id = $1
     WHERE routes.company_id = $1 AND state <> 'closed' AND state = ANY($3)
       AND ($2::uuid[] IS NULL OR driver_id = ANY($2))`,
    [company.id, driverIds, states],
  );
  // `to_json` returns ISO timestamps, whose conversion in the pool would be a third of the time to read the rows.
  const rows = await queryRows<StopRow>(
    db,
    `SELECT stops.id, route_id, shipment_id, stops.state, lat, lng, address_text, postal_code, window_start, window_end,
            to_json(dispatched_at) AS dispatched_at, to_json(${STOP_VISITED_AT}) AS visited_at
     FROM stops
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
     WHERE stops.company_id = $1 AND route_id = ANY($2) AND ${ACTIVE_STOP_CONDITION}
     ORDER BY route_id, ${VISIT_ORDER}, seq`,
    [company.id, routes.map(route => route.id)],
  );
  const rowsByRouteId = groupBy(rows, row => row.routeId);
  return routes.map(route => ({
    ...route,
    travelModel: getTravelModel(company),
    stops: (rowsByRouteId.get(route.id) ?? []).map(row => ({
      id: row.id,
      state: row.state,
      shipmentId: row.shipmentId,
      dispatchedAt: row.dispatchedAt,
      visitedAt: row.visitedAt,
      shipment: row,
    })),
  }));
}

/** The limit applies before the filter, so that proofs without a position never make it read the whole history. */
export function listRecentProofPositions({
  db,
  companyId,
}: CompanyScope): Promise<TimedPosition[]> {
  return queryRows(
    db,
    `SELECT author_id AS driver_id, lat, lng, 1000 * date_part('epoch', at) AS time_ms
     FROM (SELECT * FROM proofs WHERE company_id = $1 ORDER BY creation_order DESC LIMIT ${RECENT_PROOF_COUNT}) proofs
     WHERE ${VISIT_PROOF_CONDITION} AND lat IS NOT NULL`,
    [companyId],
  );
}

/** Returns, by route id, the latest proof that a driver took at each of `stopIds`. */
export async function listLatestProofs(
  {db, companyId}: CompanyScope,
  stopIds: string[],
): Promise<Map<string, RoadStatus['lastProof']>> {
  const rows = await queryRows<
    NonNullable<RoadStatus['lastProof']> & {routeId: string}
  >(
    db,
    `SELECT route_id, proof.*
     FROM stops
     CROSS JOIN LATERAL (
       SELECT occurred_at AS at, to_lat_lng(lat, lng) AS point
       FROM proofs
       WHERE company_id = $1 AND stop_id = stops.id AND ${VISIT_PROOF_CONDITION}
       ORDER BY occurred_at DESC
       LIMIT 1
     ) proof
     WHERE company_id = $1 AND id = ANY($2)`,
    [companyId, stopIds],
  );
  return new Map(rows.map(({routeId, ...proof}) => [routeId, proof]));
}
