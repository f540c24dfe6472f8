import {ROUTABLE_STATES} from '@tramo/domain';

// Domain rules as SQL conditions, for lists. Each argument is an SQL expression, such as '$2'.

/** With `hold` and `buildNoAttemptLeftCondition`, the equivalent of `isShipmentOnHold`. */
export const MISSING_BOX_CONDITION = `(
  shipments.id = ANY(ARRAY(SELECT shipment_id FROM boxes WHERE company_id = $1 AND state = 'missing')))`;

/** The shipments that wait for a route, which a change of settings can move. */
export const WAITING_CONDITION = `(is_open AND state IN ('manifested', 'received', 'returned'))`;

/** Selects as `remainders` what was split off a shipment, directly or through another remainder. */
export const LATER_REMAINDER_CONDITION = `(
  remainders.company_id = $1 AND remainders.remainder_of_id = coalesce(shipments.remainder_of_id, shipments.id)
  AND remainders.creation_order > shipments.creation_order)`;

/** The equivalent of `isAppliedSuccess`, on `proofs`. */
export const APPLIED_SUCCESS_CONDITION =
  "(status = 'applied' AND kind <> 'failed')";

export function buildNoAttemptLeftCondition(maxAttempts: string): string {
  return `(attempts >= ${maxAttempts} + extra_attempts)`;
}

/** The equivalent of `isShipmentRoutable`. */
export function buildRoutableCondition(maxAttempts: string): string {
  return `(is_open AND hold IS NULL
    AND ((type = 'delivery' AND state = '${ROUTABLE_STATES.delivery}') OR (type = 'pickup' AND state = '${ROUTABLE_STATES.pickup}'))
    AND NOT ${buildNoAttemptLeftCondition(maxAttempts)} AND NOT ${MISSING_BOX_CONDITION})`;
}

export function buildStartOfDay(date: string, timeZone: string): string {
  return `(${date}::date::timestamp AT TIME ZONE ${timeZone})`;
}

/** Today's shipments are open and due, are with a driver, or were finished today. */
export function buildTodayCondition(today: string, timeZone: string): string {
  return `((shipments.is_open
      AND (shipments.service_date <= ${today}::date OR shipments.state IN ('out', 'failed', 'returned', 'picked')))
    OR (NOT shipments.is_open AND shipments.state_changed_at >= ${buildStartOfDay(today, timeZone)}))`;
}
