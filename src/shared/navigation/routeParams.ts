export type RouteParams = {
  RouteDetail: {routeId: string};
  /** Leads through the shipments one after another. */
  CorrectLocation: {shipmentIds: string[]; routeId?: string};
};
