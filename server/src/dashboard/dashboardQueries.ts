import {
  createRecord,
  SHIPMENT_STATES,
  type FailedDelivery,
  type RouteSummary,
  type ShipmentState,
} from '@tramo/domain';
import type {RequestContext} from '../context.ts';
import {queryRows} from '../db/query.ts';
import {SELECT_ROUTE_SUMMARIES} from '../routes/routeQueries.ts';
import {
  getTodayParameters,
  IS_SHIPMENT_OF_TODAY,
} from '../shipments/todayScope.ts';

export async function countShipmentsByState({
  db,
  company,
}: RequestContext): Promise<Record<ShipmentState, number>> {
  const rows = await queryRows<{state: ShipmentState; count: number}>(
    db,
    `SELECT state, count(*) FROM shipments WHERE company_id = $1 AND ${IS_SHIPMENT_OF_TODAY} GROUP BY state`,
    getTodayParameters(company),
  );
  return createRecord(
    SHIPMENT_STATES,
    state => rows.find(row => row.state === state)?.count ?? 0,
  );
}

/** Returns today's routes, and earlier ones that are still open. */
export function listRoutesOfToday({
  db,
  company,
}: RequestContext): Promise<RouteSummary[]> {
  return queryRows(
    db,
    `${SELECT_ROUTE_SUMMARIES} AND (date = $2 OR (date < $2 AND routes.state <> 'closed'))
     ORDER BY date, number`,
    [company.id, company.today],
  );
}

/** Returns the latest failed proof of each shipment that is failed or returned. */
export function listFailedDeliveries({
  db,
  companyId,
}: RequestContext): Promise<FailedDelivery[]> {
  return queryRows(
    db,
    `SELECT shipments.id AS shipment_id, tracking_code, recipient_name, users.name AS driver_name, reason, at
     FROM shipments
     CROSS JOIN LATERAL (
       SELECT author_id, reason, at, creation_order
       FROM proofs
       WHERE company_id = $1 AND shipment_id = shipments.id AND kind = 'failed'
       ORDER BY creation_order DESC
       LIMIT 1
     ) proof
     JOIN users ON users.id = author_id
     WHERE shipments.company_id = $1 AND is_open AND state IN ('failed', 'returned')
     ORDER BY proof.creation_order DESC`,
    [companyId],
  );
}
