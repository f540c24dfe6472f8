import type {Dashboard, LatLng, RoadStatus, RouteSummary} from '@tramo/domain';

export type RoadRoute = RouteSummary & RoadStatus;

interface VanPosition {
  route: RoadRoute;
  point: LatLng;
  at: string;
}

/** Returns the dispatched routes, worst first. */
export function listRoadRoutes({routes, roadStatuses}: Dashboard): RoadRoute[] {
  return roadStatuses.flatMap(status => {
    const route = routes.find(
      ({id, state}) => id === status.routeId && state === 'dispatched',
    );
    return route ? {...route, ...status} : [];
  });
}

/** Returns each driver's latest proof on any of their dispatched routes. */
export function listVanPositions(dashboard: Dashboard): VanPosition[] {
  const positions = listRoadRoutes(dashboard)
    .flatMap(route =>
      route.lastProof?.point
        ? {route, point: route.lastProof.point, at: route.lastProof.at}
        : [],
    )
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  return [
    ...new Map(
      positions.map(position => [position.route.driverId, position]),
    ).values(),
  ];
}
