import type {PinGroup, Route, RouteQuery, RouteSummary} from '@tramo/domain';

export type RouteFilter = Pick<RouteQuery, 'state' | 'scope' | 'date'>;

export type TargetRoute = Pick<
  RouteSummary,
  | 'id'
  | 'number'
  | 'type'
  | 'state'
  | 'date'
  | 'zoneName'
  | 'driverId'
  | 'driverName'
>;

export type RouteParams = {
  PlanRoutes: undefined;
  ProposedRoutes: {planId: string};
  UnassignedStops: {planId: string};
  PlanMap: {planId: string};
  FleetMap: undefined;
  /** Takes the route itself, so that a driver can open it offline. */
  RouteMap: {route: Route; selectedStopId?: string | null};
  /** `checkedStopId` opens it with that stop chosen for a transfer or a move. */
  RouteDetail: {routeId: string; checkedStopId?: string};
  AddStops: {route: TargetRoute};
  /** Leads through the pins one after another. Those of an open import's rows need its `batchId`. */
  CorrectLocation: {pins: PinGroup[]; routeId?: string; batchId?: string};
};
