import {sumBy} from '../common/collections.ts';
import type {RouteSummary} from './route.ts';
import {
  countPendingStops,
  getDrivingDate,
  MAX_PENDING_STOP_COUNT,
} from './routeRules.ts';

export interface DriverWorkload {
  /** The likeliest to take a further stop first: dispatched routes, and of those the longest. */
  routes: RouteSummary[];
  stopCount: number;
  weightLb: number;
}

/** Sums the pending stops of the driver's open routes that are driven on `date`. */
export function getDriverWorkload(
  routes: RouteSummary[],
  driverId: string,
  {date, today}: {date: string; today: string},
): DriverWorkload {
  const ownRoutes = routes
    .filter(
      route =>
        route.driverId === driverId &&
        route.state !== 'closed' &&
        getDrivingDate(route, today) === date,
    )
    .sort(
      (first, second) => countPendingStops(second) - countPendingStops(first),
    );
  return {
    routes: [
      ...ownRoutes.filter(({state}) => state === 'dispatched'),
      ...ownRoutes.filter(({state}) => state !== 'dispatched'),
    ],
    stopCount: sumBy(ownRoutes, countPendingStops),
    weightLb: sumBy(ownRoutes, route => route.pendingWeightLb),
  };
}

export function hasRoomForStops(
  route: RouteSummary,
  stopCount: number,
): boolean {
  return countPendingStops(route) + stopCount <= MAX_PENDING_STOP_COUNT;
}
