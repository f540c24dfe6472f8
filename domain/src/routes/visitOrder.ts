import {
  getCoordinates,
  measureDistanceM,
  type LatLng,
} from '../common/geography.ts';
import type {Route, Stop, StopPosition} from './route.ts';
import {isStopActive} from './routeRules.ts';

export type OrderedStop = Pick<
  Stop,
  'id' | 'state' | 'visitedAt' | 'dispatchedAt'
>;

interface OrderedRoute<Item> extends Pick<Route, 'nextStopId' | 'endPoint'> {
  stops: Item[];
}

/**
 * Of stops that share one proof time, returns the first, whose position their visit has.
 * It ignores a stop that has left the route, which the driver's copy lacks.
 */
export function findLastVisitedStop<Item extends OrderedStop>(
  stops: Item[],
): Item | undefined {
  let lastStop: Item | undefined;
  let lastTime = -Infinity;
  for (const stop of stops.filter(isStopActive)) {
    if (stop.visitedAt && Date.parse(stop.visitedAt) > lastTime) {
      lastStop = stop;
      lastTime = Date.parse(stop.visitedAt);
    }
  }
  return lastStop;
}

function isPending({state}: OrderedStop): boolean {
  return state === 'pending';
}

/** The driver continues at the stop that the office put next, or else after the stop just visited. */
function getResumeIndex({
  stops,
  nextStopId,
}: OrderedRoute<OrderedStop>): number {
  const nextIndex = stops.findIndex(
    stop =>
      stop.id === nextStopId &&
      isPending(stop) &&
      !stop.visitedAt &&
      stop.dispatchedAt !== null,
  );
  if (nextIndex !== -1) {
    return nextIndex;
  }
  const lastStop = findLastVisitedStop(stops);
  return lastStop ? stops.indexOf(lastStop) + 1 : 0;
}

/** Returns the pending stops that the driver has passed. */
export function listSkippedStops<Item extends OrderedStop>(
  route: OrderedRoute<Item>,
): Item[] {
  return route.stops.slice(0, getResumeIndex(route)).filter(isPending);
}

/** Returns the pending stops as the driver will visit them: those ahead, then the skipped ones. */
export function listRemainingStops<Item extends OrderedStop>(
  route: OrderedRoute<Item>,
): Item[] {
  return [
    ...route.stops.slice(getResumeIndex(route)).filter(isPending),
    ...listSkippedStops(route),
  ];
}

/** Returns the index in `stops` at which `point` adds the least distance. Of equal ones, the last delays the fewest stops. */
function findCheapestIndex(
  stops: Stop[],
  point: LatLng,
  origin: LatLng,
  endPoint: LatLng,
): number {
  const points = [
    ...stops.map(stop => getCoordinates(stop.shipment)),
    endPoint,
  ];
  let cheapest = {index: stops.length, detourM: Infinity};
  let previousPoint = origin;
  for (const [index, nextPoint] of points.entries()) {
    if (!nextPoint) {
      continue;
    }
    const detourM = Math.round(
      measureDistanceM(previousPoint, point) +
        measureDistanceM(point, nextPoint) -
        measureDistanceM(previousPoint, nextPoint),
    );
    if (detourM <= cheapest.detourM) {
      cheapest = {index, detourM};
    }
    previousPoint = nextPoint;
  }
  return cheapest.index;
}

/**
 * Returns the route's pending stops with `newStops` inserted at `position`.
 * The other stops keep their order. The cheapest position of a stop without a location is the last.
 */
export function positionNewStops(
  route: OrderedRoute<Stop>,
  newStops: Stop[],
  position: StopPosition,
  depot: LatLng,
): Stop[] {
  const stops = listRemainingStops(route);
  if (position === 'next') {
    return [...newStops, ...stops];
  }
  const lastStop = findLastVisitedStop(route.stops);
  const origin = (lastStop && getCoordinates(lastStop.shipment)) ?? depot;
  for (const stop of newStops) {
    const point = getCoordinates(stop.shipment);
    const index = point
      ? findCheapestIndex(stops, point, origin, route.endPoint)
      : stops.length;
    stops.splice(index, 0, stop);
  }
  return stops;
}
