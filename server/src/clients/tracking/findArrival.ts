import {
  createDayClock,
  getArrivalRange,
  getLocalDate,
  parseTimeOfDay,
  type ArrivalRange,
  type ShipmentDetail,
} from '@tramo/domain';
import {getRouteEstimate} from '../../operations/estimates/getRouteEstimate.ts';
import {findPendingStop} from '../../operations/routes/stops/stopQueries.ts';
import type {ReadContext} from '../../platform/context.ts';

export interface Arrival extends ArrivalRange {
  date: string;
  driverFirstName: string;
  stopsAheadCount: number;
}

/** Returns undefined unless a driver is on the way. A stop whose proof is in review has been visited. */
export async function findArrival(
  context: ReadContext,
  {id, state, windowStart}: ShipmentDetail,
): Promise<Arrival | undefined> {
  const pendingStop = state === 'out' && (await findPendingStop(context, id));
  if (!pendingStop) {
    return undefined;
  }
  const {routeId, driverId, driverName} = pendingStop;
  const {stops} = await getRouteEstimate(context, {id: routeId, driverId});
  const stop = stops.find(({shipmentId}) => shipmentId === id);
  if (!stop) {
    return undefined;
  }

  const {timeZone} = context.company;
  const arrivalAt = new Date(stop.estimatedArrivalAt);
  const date = getLocalDate(arrivalAt, timeZone);
  const windowStartsAt = createDayClock(date, timeZone).getTimestamp(
    parseTimeOfDay(windowStart ?? '00:00'),
  );
  const earliestAt = new Date(
    Math.max(context.now.getTime(), Date.parse(windowStartsAt)),
  );
  return {
    ...getArrivalRange(arrivalAt, earliestAt),
    date,
    driverFirstName: driverName.replace(/\s.*/s, ''),
    stopsAheadCount: stops.indexOf(stop),
  };
}
