import {getElement} from '../common/collections.ts';
import {getCoordinates, type LatLng} from '../common/geography.ts';
import {getAddressKey} from '../shipments/getAddressKey.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {TimeWindow} from '../shipments/timeWindow.ts';
import {parseTimeOfDay} from './secondsOfDay.ts';
import {estimateTravelSeconds, type TravelModel} from './travelModel.ts';

export type TripDestination = TimeWindow &
  Pick<Shipment, 'lat' | 'lng' | 'addressText' | 'postalCode'>;

/** Times are seconds of the day. */
export interface Trip {
  origin: LatLng;
  destinations: readonly TripDestination[];
  endPoint: LatLng;
  departureSeconds: number;
  /** No arrival is earlier than this. */
  currentSeconds?: number;
}

export interface TripSchedule {
  /** One per destination. A driver who is early waits for the window. */
  arrivalSeconds: number[];
  /** The arrival at the end point. */
  finishSeconds: number;
}

/** Different addresses can share a postal code's center, and are then separate locations. */
export function getLocationKey(destination: TripDestination): string {
  return `${destination.lat},${destination.lng},${getAddressKey(destination)}`;
}

/** Equivalent to comparing `getLocationKey`, but it normalizes addresses only at equal coordinates. */
function isSameAddress(
  first: TripDestination,
  second: TripDestination,
): boolean {
  return (
    first.lat === second.lat &&
    first.lng === second.lng &&
    getAddressKey(first) === getAddressKey(second)
  );
}

/** Consecutive parcels for one address share a visit. A destination without a location adds no travel. */
export function scheduleTrip(trip: Trip, model: TravelModel): TripSchedule {
  const arrivalSeconds: number[] = [];
  let point = trip.origin;
  let clockSeconds = trip.departureSeconds;
  for (const [index, destination] of trip.destinations.entries()) {
    const previous = trip.destinations[index - 1];
    const nextPoint = getCoordinates(destination) ?? point;
    const reachedSeconds =
      previous && isSameAddress(previous, destination)
        ? clockSeconds - model.stopSeconds
        : clockSeconds + estimateTravelSeconds(point, nextPoint, model);
    const startSeconds = Math.max(
      reachedSeconds,
      trip.currentSeconds ?? -Infinity,
      destination.windowStart
        ? parseTimeOfDay(destination.windowStart)
        : -Infinity,
    );
    arrivalSeconds.push(startSeconds);
    clockSeconds = startSeconds + model.stopSeconds;
    point = nextPoint;
  }
  return {
    arrivalSeconds,
    finishSeconds:
      clockSeconds + estimateTravelSeconds(point, trip.endPoint, model),
  };
}

/** A visit is on time, with 0 late minutes, through the last minute of its window. */
export function countLateMinutes(
  {windowEnd}: TimeWindow,
  arrivalSeconds: number,
): number {
  return windowEnd
    ? Math.max(0, Math.floor((arrivalSeconds - parseTimeOfDay(windowEnd)) / 60))
    : 0;
}

export function countLateDestinations(
  destinations: readonly TimeWindow[],
  {arrivalSeconds}: TripSchedule,
): number {
  return destinations.filter(
    (window, index) =>
      countLateMinutes(window, getElement(arrivalSeconds, index)) > 0,
  ).length;
}
