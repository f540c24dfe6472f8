import {getLocalDate} from '../common/dates.ts';
import type {Shipment} from '../shipments/shipment.ts';
import {countLateMinutes} from '../timing/scheduleTrip.ts';
import {getLocalTime, parseTimeOfDay} from '../timing/secondsOfDay.ts';

/** A visit is on time until the end of the window on the service date or, without a window, of that day. */
export function isVisitOnTime(
  shipment: Pick<Shipment, 'serviceDate' | 'windowStart' | 'windowEnd'>,
  occurredAt: Date,
  timeZone: string,
): boolean {
  const date = getLocalDate(occurredAt, timeZone);
  if (date !== shipment.serviceDate) {
    return date < shipment.serviceDate;
  }
  const secondsOfDay = parseTimeOfDay(getLocalTime(occurredAt, timeZone));
  return countLateMinutes(shipment, secondsOfDay) === 0;
}
