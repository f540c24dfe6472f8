import {
  isStopAtDepot,
  type DriverNotification,
  type FailureReason,
  type Route,
} from '@tramo/domain';

export interface RouteSnapshot {
  userId: string;
  routes: Route[];
  /** Those that the server lists as unacknowledged, oldest first. */
  notifications: DriverNotification[];
  failureReasons: FailureReason[];
}

/** The fields that the driver's screens need, and that a route stored by version 1.0.0 lacks. */
type LaterRouteField = 'pickupStopCount' | 'depotStopCount' | 'boxesToReturn';

interface StoredSnapshot extends Omit<
  RouteSnapshot,
  'routes' | 'notifications'
> {
  routes: (Omit<Route, LaterRouteField> &
    Partial<Pick<Route, LaterRouteField>>)[];
  notifications?: DriverNotification[];
}

export function parseRouteSnapshot(text: string): RouteSnapshot {
  const snapshot = JSON.parse(text) as StoredSnapshot;
  return {
    notifications: [],
    ...snapshot,
    routes: snapshot.routes.map(route => ({
      pickupStopCount: route.type === 'pickup' ? route.stopCount : 0,
      depotStopCount: route.stops.filter(isStopAtDepot).length,
      boxesToReturn: [],
      ...route,
    })),
  };
}
