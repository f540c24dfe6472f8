import type {CompanyScope} from '../../../platform/context.ts';
import {executeStatement} from '../../../platform/db/query.ts';

/** A row of `stops` has its own visit order only once that differs from the order of the numbers. */
export const VISIT_ORDER = 'coalesce(stops.visit_order, stops.seq)';

/** Matches the rows of `proofs` that show where and when a driver made a visit. */
export const VISIT_PROOF_CONDITION =
  "NOT is_office_proof AND status IN ('applied', 'pending_review')";

/** The `visitedAt` of a row of `stops`. */
export const STOP_VISITED_AT = `(
  SELECT max(at) FROM proofs WHERE proofs.company_id = $1 AND stop_id = stops.id AND ${VISIT_PROOF_CONDITION})`;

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
