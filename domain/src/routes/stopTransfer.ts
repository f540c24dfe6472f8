import type {User} from '../accounts/user.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Route, RouteSummary, Stop} from './route.ts';
import {
  assertNoStopAwaitsReview,
  assertRouteState,
  assertStopCountIsAllowed,
  assertUserCanDrive,
  countPendingStops,
  getPendingStops,
  getUnvisitedStops,
  omitReceivedPickups,
} from './routeRules.ts';

export function getTransferableStops(route: Route): Stop[] {
  return omitReceivedPickups(getUnvisitedStops(route));
}

/** Returns the stops of `stopIds`, or else all transferable stops, in the order of the route. */
export function selectStopsToTransfer(
  source: Route,
  stopIds?: string[] | null,
): Stop[] {
  assertRouteState(source, ['dispatched']);
  const stops = getTransferableStops(source).filter(
    stop => !stopIds || stopIds.includes(stop.id),
  );
  if (stopIds && stops.length < stopIds.length) {
    assertNoStopAwaitsReview(
      source.stops.filter(({id}) => stopIds.includes(id)),
    );
    throw new DomainError(
      'route_stops_changed',
      `Only ${stops.length} of ${stopIds.length} stopIds are transferable stops of route ${source.id}`,
    );
  }
  if (stops.length === 0) {
    assertNoStopAwaitsReview(getPendingStops(source));
    throw new DomainError(
      'no_stops_to_transfer',
      `Route ${source.id} has no transferable stop`,
    );
  }
  return stops;
}

interface TransferTarget {
  source: RouteSummary;
  driver: User;
  /** Null for a new route. */
  target: RouteSummary | null;
  stopCount: number;
}

export function assertTransferTarget({
  source,
  driver,
  target,
  stopCount,
}: TransferTarget): void {
  assertUserCanDrive(driver);
  if (driver.id === source.driverId) {
    throw new DomainError(
      'invalid_transfer_target',
      `driverId=${driver.id} already drives route ${source.id}`,
    );
  }
  if (!target) {
    return;
  }
  if (target.driverId !== driver.id || target.state !== 'dispatched') {
    throw new DomainError(
      'invalid_transfer_target',
      `targetRouteId=${target.id} is not a dispatched route of driverId=${driver.id}`,
    );
  }
  assertStopCountIsAllowed(countPendingStops(target) + stopCount);
}
