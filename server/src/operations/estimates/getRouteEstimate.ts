import {
  estimateRoutes,
  OPEN_STATES,
  type RouteEstimate,
  type RouteSummary,
} from '@tramo/domain';
import {listEstimableRoutes, type EstimateScope} from './estimateQueries.ts';

/** The estimate of a closed route has no stops. */
export async function getRouteEstimate(
  scope: EstimateScope,
  {id, driverId}: Pick<RouteSummary, 'id' | 'driverId'>,
): Promise<RouteEstimate> {
  const routes = await listEstimableRoutes(scope, [driverId], OPEN_STATES);
  return (
    estimateRoutes(routes, scope.company, scope.now).get(id) ?? {
      routeId: id,
      departureAt: scope.now.toISOString(),
      stops: [],
      estimatedFinishAt: null,
    }
  );
}
