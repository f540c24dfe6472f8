import type {Company} from '@tramo/domain';

/** Returns parameters $1 to $3 of a statement that uses the fragments below. */
export function getTodayParameters({id, today, timeZone}: Company): string[] {
  return [id, today, timeZone];
}

export const START_OF_TODAY = '($2::date::timestamp AT TIME ZONE $3)';

/** Today's shipments meet one of these: they are open and due, or were finished today. */
export const TODAY_CONDITIONS = [
  '(shipments.is_open AND shipments.service_date <= $2::date)',
  `(NOT shipments.is_open AND shipments.state_changed_at >= ${START_OF_TODAY})`,
];

export const IS_SHIPMENT_OF_TODAY = `(${TODAY_CONDITIONS.join(' OR ')})`;
