import {getScopedDriverId, type AccessScope} from '../accounts/accessScope.ts';
import type {User} from '../accounts/user.ts';
import {sumBy} from '../common/collections.ts';
import {
  createNotFoundError,
  DomainError,
  requireRecord,
} from '../errors/DomainError.ts';
import type {ShipmentType, ShipmentWithBoxes} from '../shipments/shipment.ts';
import {isShipmentOnHold} from '../shipments/shipmentHolds.ts';
import type {Route, RouteState, RouteSummary, Stop} from './route.ts';

export const MAX_PENDING_STOP_COUNT = 150;

export const UNDISPATCHED_STATES: RouteState[] = ['draft', 'loading'];
export const OPEN_STATES: RouteState[] = [...UNDISPATCHED_STATES, 'dispatched'];

/** The state in which a shipment of each type waits for a route. */
export const ROUTABLE_STATES = {
  delivery: 'received',
  pickup: 'manifested',
} as const;

export function getPendingStops(route: Route): Stop[] {
  return route.stops.filter(stop => stop.state === 'pending');
}

export function getPendingStop(route: Route, stopId: string): Stop {
  return requireRecord(
    getPendingStops(route).find(({id}) => id === stopId),
    'pending stop',
    stopId,
  );
}

/** True until the route departs or, for a delivery that was added later, until its last load scan. */
export function isStopAtDepot({
  state,
  dispatchedProofRules,
}: Pick<Stop, 'state' | 'dispatchedProofRules'>): boolean {
  return state === 'pending' && dispatchedProofRules === null;
}

/** Returns the type of a route that is created for `stops`. */
export function getRouteType(
  stops: {shipment: {type: ShipmentType}}[],
): ShipmentType {
  return stops.some(({shipment}) => shipment.type === 'delivery')
    ? 'delivery'
    : 'pickup';
}

/** Equals the `totalBoxCount` of a route with `stops`: pickups count only where there is no delivery. */
export function countRouteBoxes(stops: Stop[]): number {
  const routeType = getRouteType(stops);
  return sumBy(stops, ({shipment}) =>
    shipment.type === routeType ? shipment.boxCount : 0,
  );
}

export function hasDeliveries(route: RouteSummary): boolean {
  return route.pickupStopCount < route.stopCount;
}

export function isStopActive({state}: Pick<Stop, 'state'>): boolean {
  return state !== 'transferred' && state !== 'canceled';
}

/** Returns the stops that the route's totals count. */
export function getActiveStops(route: Route): Stop[] {
  return route.stops.filter(isStopActive);
}

/** Such a stop has been visited, so only a manager's decision on its proof can finish it or hand it back. */
export function isAwaitingReview({
  state,
  hasProofInReview,
  earlierVisit,
}: Stop): boolean {
  return (
    (state === 'pending' || state === 'failed') &&
    (hasProofInReview || earlierVisit?.isInReview === true)
  );
}

export function getStopsAwaitingReview(route: Route): Stop[] {
  return route.stops.filter(isAwaitingReview);
}

export function assertNoStopAwaitsReview(stops: Stop[]): void {
  const stop = stops.find(isAwaitingReview);
  if (stop) {
    throw new DomainError(
      'stop_awaits_review',
      `Stop ${stop.id} has a proof with status=pending_review`,
      {stopId: stop.id, seq: stop.seq},
    );
  }
}

export function getUnvisitedStops(route: Route): Stop[] {
  return getPendingStops(route).filter(stop => !isAwaitingReview(stop));
}

export function getUnlocatedStops(route: Route): Stop[] {
  return getPendingStops(route).filter(
    stop => stop.shipment.precision === 'none',
  );
}

export function countPendingStops(route: RouteSummary): number {
  return route.stopCount - route.doneStopCount - route.failedStopCount;
}

/**
 * A pickup's boxes can reach Receiving before its proof uploads. Its stop is then still pending,
 * but the shipment is in its final state, which no route command may change.
 */
export function omitReceivedPickups<Item extends Pick<Stop, 'shipment'>>(
  stops: Item[],
): Item[] {
  return stops.filter(
    ({shipment}) => shipment.type !== 'pickup' || shipment.state !== 'received',
  );
}

export function isRouteUndispatched({
  state,
}: Pick<RouteSummary, 'state'>): boolean {
  return UNDISPATCHED_STATES.includes(state);
}

/** A route that is still open after its date is driven today. */
export function getDrivingDate(
  {date}: Pick<RouteSummary, 'date'>,
  today: string,
): string {
  return date > today ? date : today;
}

/** A route of pickups departs empty, so it has no box to load. */
export function countUnloadedBoxes(route: RouteSummary): number {
  return hasDeliveries(route) ? route.totalBoxCount - route.loadedBoxCount : 0;
}

/** Reports a route outside `accessScope` as absent, like a route of another company. */
export function assertRouteIsVisible(
  accessScope: AccessScope,
  route: Pick<RouteSummary, 'id' | 'driverId'>,
): void {
  const driverId = getScopedDriverId(accessScope);
  if (driverId !== null && driverId !== route.driverId) {
    throw createNotFoundError('route', route.id);
  }
}

export function assertRouteState(
  {id, state}: Pick<RouteSummary, 'id' | 'state'>,
  allowedStates: RouteState[],
): void {
  if (!allowedStates.includes(state)) {
    throw new DomainError(
      'invalid_route_state',
      `Route ${id} has state=${state}, allowedStates=[${allowedStates.join(', ')}]`,
      {state},
    );
  }
}

export function assertRouteIsUndispatched(route: RouteSummary): void {
  assertRouteState(route, UNDISPATCHED_STATES);
}

export function assertStopIsRemovable(route: RouteSummary, stop: Stop): void {
  assertRouteState(
    route,
    isStopAtDepot(stop) ? OPEN_STATES : UNDISPATCHED_STATES,
  );
}

export function assertUserCanDrive({id, name, role, active}: User): void {
  if (role !== 'driver' || !active) {
    throw new DomainError(
      'driver_not_available',
      `User ${id} is not an active driver: role=${role}, active=${active}`,
      {name},
    );
  }
}

export function assertStopCountIsAllowed(pendingStopCount: number): void {
  if (pendingStopCount > MAX_PENDING_STOP_COUNT) {
    throw new DomainError(
      'too_many_stops',
      `pendingStopCount=${pendingStopCount} exceeds limit=${MAX_PENDING_STOP_COUNT}`,
      {limit: MAX_PENDING_STOP_COUNT},
    );
  }
}

export function isShipmentRoutable(
  shipment: ShipmentWithBoxes,
  maxAttempts: number,
): boolean {
  return (
    shipment.state === ROUTABLE_STATES[shipment.type] &&
    !isShipmentOnHold(shipment, maxAttempts)
  );
}

export function assertShipmentsAreRoutable(
  shipments: ShipmentWithBoxes[],
  maxAttempts: number,
): void {
  for (const shipment of shipments) {
    const {id, trackingCode, type, state, attempts} = shipment;
    if (!isShipmentRoutable(shipment, maxAttempts)) {
      throw new DomainError(
        'shipment_not_routable',
        `Cannot add shipment ${id} to a route: type=${type}, state=${state}, attempts=${attempts}`,
        {shipmentId: id, trackingCode},
      );
    }
  }
}

export function assertRouteCanReorder(route: Route, stopIds: string[]): void {
  assertRouteState(route, OPEN_STATES);
  const pendingStops = getPendingStops(route);
  if (
    stopIds.length !== pendingStops.length ||
    !pendingStops.every(stop => stopIds.includes(stop.id))
  ) {
    throw new DomainError(
      'route_stops_changed',
      `stopIds must list exactly the ${pendingStops.length} pending stops of route ${route.id}`,
    );
  }
}

export function assertRouteCanDispatch(route: RouteSummary): void {
  const {id, stopCount, loadedBoxCount, totalBoxCount} = route;
  assertRouteIsUndispatched(route);
  if (stopCount === 0) {
    throw new DomainError(
      'route_empty',
      `Cannot dispatch route ${id}: stopCount=0`,
    );
  }
  const unloadedBoxCount = countUnloadedBoxes(route);
  if (unloadedBoxCount > 0) {
    throw new DomainError(
      'route_not_fully_loaded',
      `Cannot dispatch route ${id}: loadedBoxCount=${loadedBoxCount}, totalBoxCount=${totalBoxCount}`,
      {loadedBoxCount, totalBoxCount, count: unloadedBoxCount},
    );
  }
}

interface DispatchWarnings {
  unlocatedStops: Stop[];
  /** Stops whose pin can be so far from the address that the distance rule would block their proof. */
  impreciseStops: Stop[];
}

export function getDispatchWarnings(route: Route): DispatchWarnings {
  return {
    unlocatedStops: getUnlocatedStops(route),
    impreciseStops: getPendingStops(route).filter(
      ({shipment: {precision}, proofRules}) =>
        proofRules.distanceMode === 'block' &&
        (precision === 'area' || precision === 'approximate'),
    ),
  };
}
