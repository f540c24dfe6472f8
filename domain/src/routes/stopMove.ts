import {DomainError} from '../errors/DomainError.ts';
import type {Route, RouteSummary, Stop} from './route.ts';
import {
  assertRouteIsUndispatched,
  getPendingStops,
  isRouteUndispatched,
} from './routeRules.ts';

/** Returns the stops of `stopIds`, in the order of the route. */
export function selectStopsToMove(source: Route, stopIds: string[]): Stop[] {
  assertRouteIsUndispatched(source);
  const stops = getPendingStops(source).filter(({id}) => stopIds.includes(id));
  if (stops.length < stopIds.length) {
    throw new DomainError(
      'route_stops_changed',
      `Only ${stops.length} of ${stopIds.length} stopIds are pending stops of route ${source.id}`,
    );
  }
  return stops;
}

export function canRouteReceiveMove(
  target: RouteSummary,
  source: Pick<RouteSummary, 'id'>,
): boolean {
  return isRouteUndispatched(target) && target.id !== source.id;
}

export function assertMoveTarget(
  target: RouteSummary,
  source: RouteSummary,
): void {
  if (!canRouteReceiveMove(target, source)) {
    throw new DomainError(
      'invalid_transfer_target',
      `targetRouteId=${target.id} is not another undispatched route: state=${target.state}`,
    );
  }
}
