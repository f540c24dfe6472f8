import {
  getBoardZoneQuery,
  groupBy,
  optimizeStopOrder,
  routeBoardEndpoints,
  routeEndpoints,
  type LatLng,
  type Route,
} from '@tramo/domain';
import type {ApiClient} from '@/shared/api/createApiClient';
import type {Proposal} from './proposals';

interface RoutePlan {
  proposals: Proposal[];
  date: string;
  depot: LatLng;
  /** Called when a route is created, and again when its order is saved. */
  onRouteSaved: (route: Route) => void;
}

/** Creates and orders the routes one at a time. After a failure, the shipments that were not reached stay on the board. */
export async function createProposedRoutes(
  api: ApiClient,
  {proposals, date, depot, onRouteSaved}: RoutePlan,
): Promise<void> {
  for (const [zone, zoneProposals] of groupBy(
    proposals,
    proposal => proposal.zone,
  )) {
    const {parts} = await api.request(routeBoardEndpoints.splitZone, {
      query: {...getBoardZoneQuery(zone), date},
    });
    for (const {partIndex, driverId} of zoneProposals) {
      // A part is absent when someone else has routed shipments of the zone since the proposal.
      const shipmentIds = parts[partIndex]?.map(shipment => shipment.id);
      if (shipmentIds && driverId) {
        const route = await api.request(routeEndpoints.create, {
          body: {driverId, date, type: zone.type, shipmentIds},
        });
        onRouteSaved(route);
        onRouteSaved(await orderRoute(api, route, depot));
      }
    }
  }
}

/** Returns `route` unchanged when one of its stops has no location. */
async function orderRoute(
  api: ApiClient,
  route: Route,
  depot: LatLng,
): Promise<Route> {
  const stops = optimizeStopOrder(route.stops, {
    startStopId: null,
    depot,
    returnPoint: route.endPoint,
  });
  return stops
    ? api.request(routeEndpoints.reorder, {
        params: {id: route.id},
        body: {stopIds: stops.map(stop => stop.id)},
      })
    : route;
}
