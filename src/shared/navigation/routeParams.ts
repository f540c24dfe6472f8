import type {RouteQuery, ShipmentType} from '@tramo/domain';

export type RouteFilter = Pick<RouteQuery, 'state' | 'scope' | 'date'>;

export type RouteParams = {
  PlanRoutes: {type: ShipmentType};
  RouteDetail: {routeId: string};
  /** Leads through the shipments one after another. */
  CorrectLocation: {shipmentIds: string[]; routeId?: string};
};
