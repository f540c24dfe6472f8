import {
  createRecord,
  SHIPMENT_STATES,
  type Dashboard,
  type FailedDelivery,
  type RouteSummary,
  type ShipmentState,
} from '@tramo/domain';
import {
  buildRouteOfTodayCondition,
  SELECT_ROUTE_SUMMARIES,
} from '../operations/routes/routeQueries.ts';
import {STOP_FAILURE_CAUSE} from '../operations/routes/stops/stopOutcomeQueries.ts';
import type {RequestContext} from '../platform/context.ts';
import {queryFilteredRows} from '../platform/db/query.ts';
import {
  buildStartOfDay,
  buildTodayCondition,
} from '../shipments/shipmentConditions.ts';

export async function countShipmentsByState({
  db,
  company,
}: RequestContext): Promise<Record<ShipmentState, number>> {
  const rows = await queryFilteredRows<{state: ShipmentState; count: number}>(
    db,
    `SELECT state, count(*) FROM shipments WHERE company_id = $1 AND ${buildTodayCondition('$2', '$3')} GROUP BY state`,
    [company.id, company.today, company.timeZone],
  );
  return createRecord(
    SHIPMENT_STATES,
    state => rows.find(row => row.state === state)?.count ?? 0,
  );
}

export function listRoutesOfToday({
  db,
  company,
}: RequestContext): Promise<RouteSummary[]> {
  return queryFilteredRows(
    db,
    `${SELECT_ROUTE_SUMMARIES} AND ${buildRouteOfTodayCondition('$2')} ORDER BY routes.state = 'closed', date, number`,
    [company.id, company.today],
  );
}

/** Counts each box in the hour of its latest receiving scan, from today's first hour with a scan to the last. */
export function countScansByHour({
  db,
  company,
}: RequestContext): Promise<Dashboard['scansByHour']> {
  return queryFilteredRows(
    db,
    `WITH counts AS (
       SELECT date_bin('1 hour', received_at, ${buildStartOfDay('$2', '$3')}) AS hour, count(*)
       FROM boxes
       WHERE company_id = $1 AND received_at >= ${buildStartOfDay('$2', '$3')}
       GROUP BY hour
     )
     SELECT hour, coalesce(count, 0) AS scan_count
     FROM generate_series((SELECT min(hour) FROM counts), (SELECT max(hour) FROM counts), '1 hour') AS hour
     LEFT JOIN counts USING (hour)
     ORDER BY hour`,
    [company.id, company.today, company.timeZone],
  );
}

/** Returns the latest failed stop of each shipment that is failed or returned, newest first. */
export function listFailedDeliveries({
  db,
  companyId,
}: RequestContext): Promise<FailedDelivery[]> {
  return queryFilteredRows(
    db,
    `SELECT shipments.id AS shipment_id, type, tracking_code, recipient_name, phone, driver_name, cause,
            (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name,
            CASE cause WHEN 'attempt_failed' THEN reason END AS reason,
            coalesce(occurred_at, state_changed_at) AS at
     FROM shipments
     CROSS JOIN LATERAL (
       SELECT users.name AS driver_name, ${STOP_FAILURE_CAUSE} AS cause, reason, occurred_at
       FROM stops
       JOIN routes ON routes.company_id = $1 AND routes.id = stops.route_id
       JOIN users ON users.id = driver_id
       LEFT JOIN proofs ON proofs.company_id = $1 AND stop_id = stops.id AND kind = 'failed' AND status = 'applied'
       WHERE stops.company_id = $1 AND stops.shipment_id = shipments.id AND stops.state = 'failed'
       ORDER BY stops.dispatched_at DESC, proofs.creation_order DESC
       LIMIT 1
     ) failure
     WHERE shipments.company_id = $1 AND state IN ('failed', 'returned')
     ORDER BY at DESC`,
    [companyId],
  );
}
