import {getElement} from '../common/collections.ts';
import {
  getCoordinates,
  measurePathLengthM,
  type LatLng,
} from '../common/geography.ts';
import {findNearestIndex} from './ordering/findNearestIndex.ts';
import {optimizeRoute} from './ordering/optimizeRoute.ts';
import type {Stop} from './route.ts';

/** Returns the coordinates of the located stops, in order. */
export function getStopPoints(stops: readonly Stop[]): LatLng[] {
  return stops.flatMap(stop => getCoordinates(stop.shipment) ?? []);
}

/** Returns the straight-line length from the first located stop to the last. */
export function measureStopsLengthM(stops: readonly Stop[]): number {
  return measurePathLengthM(getStopPoints(stops));
}

interface StopOrderOptions {
  /** Without it, the route starts at the stop nearest `depot`. */
  startStopId: string | null;
  depot: LatLng;
  returnPoint: LatLng;
}

/** Returns `stops` in driving order, or null when one of them has no location. */
export function optimizeStopOrder(
  stops: readonly Stop[],
  {startStopId, depot, returnPoint}: StopOrderOptions,
): Stop[] | null {
  const points = getStopPoints(stops);
  if (points.length < stops.length) {
    return null;
  }
  const chosenIndex = stops.findIndex(stop => stop.id === startStopId);
  const startIndex =
    chosenIndex === -1 ? findNearestIndex(points, depot) : chosenIndex;
  return optimizeRoute({stops: points, startIndex, returnPoint}).map(index =>
    getElement(stops, index),
  );
}
