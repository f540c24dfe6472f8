import {
  compareWorstFirst,
  estimateRoutes,
  findLastVisitedStop,
  getRoadStatus,
  type RoadStatus,
} from '@tramo/domain';
import {
  listEstimableRoutes,
  listLatestProofs,
} from '../operations/estimates/estimateQueries.ts';
import type {RequestContext} from '../platform/context.ts';

/** Returns the status of each dispatched route, worst first. */
export async function listRoadStatuses(
  context: RequestContext,
): Promise<RoadStatus[]> {
  const {company, now} = context;
  const routes = await listEstimableRoutes(context, null, ['dispatched']);
  const proofsByRouteId = await listLatestProofs(
    context,
    routes.flatMap(route => findLastVisitedStop(route.stops)?.id ?? []),
  );
  return [...estimateRoutes(routes, company, now).values()]
    .map(estimate =>
      getRoadStatus(
        estimate,
        proofsByRouteId.get(estimate.routeId) ?? null,
        now,
      ),
    )
    .sort(compareWorstFirst);
}
