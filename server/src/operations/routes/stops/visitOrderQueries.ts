import type {CompanyScope} from '../../../platform/context.ts';
import {executeStatement} from '../../../platform/db/query.ts';

/** A row of `stops` has its own visit order only once that differs from the order of the numbers. */
export const VISIT_ORDER = 'coalesce(stops.visit_order, stops.seq)';

/** Puts `pendingStopIds` in that order, after the route's other stops. */
export function updateVisitOrder(
  {db, companyId}: CompanyScope,
  routeId: string,
  pendingStopIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE stops
     SET visit_order = ordered.visit_order
     FROM (
       SELECT id, row_number() OVER (ORDER BY array_position($3::uuid[], id) NULLS FIRST, ${VISIT_ORDER}) AS visit_order
       FROM stops
       WHERE company_id = $1 AND route_id = $2
     ) ordered
     WHERE stops.company_id = $1 AND stops.id = ordered.id`,
    [companyId, routeId, pendingStopIds],
  );
}

export function updateNextStop(
  {db, companyId}: CompanyScope,
  routeId: string,
  nextStopId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE routes SET next_stop_id = $3 WHERE company_id = $1 AND id = $2',
    [companyId, routeId, nextStopId],
  );
}
