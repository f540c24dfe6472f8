import type {Company} from '@tramo/domain';

/** Returns parameters $1 to $3 of a statement that uses the fragments below. */
export function getTodayParameters({id, today, timeZone}: Company): string[] {
  return [id, today, timeZone];
}

export const START_OF_TODAY = '($2::date::timestamp AT TIME ZONE $3)';

/** Matches open shipments that are due, and those finished today. */
export const IS_SHIPMENT_OF_TODAY = `(
  (shipments.is_open AND shipments.service_date <= $2::date)
  OR (NOT shipments.is_open AND shipments.state_changed_at >= ${START_OF_TODAY}))`;
