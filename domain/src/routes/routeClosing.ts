import {DomainError} from '../errors/DomainError.ts';
import type {ShipmentWithBoxes} from '../shipments/shipment.ts';
import type {Route} from './route.ts';
import {
  assertRouteState,
  getUnvisitedStops,
  isAwaitingReview,
} from './routeRules.ts';

/** The state that closing a route gives to a failed shipment of each type. */
export const RETURN_STATES = {
  delivery: 'returned',
  pickup: 'manifested',
} as const;

export function assertRouteCanClose(
  route: Route,
  failPendingStops: boolean,
): void {
  assertRouteState(route, ['dispatched']);
  const pendingStopCount = getUnvisitedStops(route).length;
  if (pendingStopCount > 0 && !failPendingStops) {
    throw new DomainError(
      'route_has_pending_stops',
      `Cannot close route ${route.id}: pendingStopCount=${pendingStopCount}, failPendingStops=false`,
      {count: pendingStopCount},
    );
  }
}

/**
 * Returns the shipments whose latest failure is on `route`. A superseded stop is one whose
 * shipment has a later stop, where it may have failed again.
 */
export function getShipmentsToReturn(
  route: Route,
  supersededStopIds: string[],
): ShipmentWithBoxes[] {
  return route.stops
    .filter(
      ({id, state}) => state === 'failed' && !supersededStopIds.includes(id),
    )
    .filter(stop => !isAwaitingReview(stop))
    .map(stop => stop.shipment)
    .filter(shipment => shipment.state === 'failed');
}
