import {
  assertRouteIsUndispatched,
  assertUserCanDrive,
  type Route,
  type RouteChanges,
} from '@tramo/domain';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {
  getRoute,
  getRouteSummary,
  updateRouteAssignment,
} from './routeQueries.ts';

export async function editRoute(
  context: CommandContext,
  routeId: string,
  changes: RouteChanges,
): Promise<Route> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsUndispatched(route);
  const updatedRoute = {...route, ...changes};
  if (updatedRoute.driverId !== route.driverId) {
    assertUserCanDrive(await getUser(context, updatedRoute.driverId));
    // The former driver's phone has to drop the route.
    publishRouteChange(context, route);
  }

  await updateRouteAssignment(context, updatedRoute);
  publishRouteChange(context, updatedRoute);
  return getRoute(context, routeId);
}
