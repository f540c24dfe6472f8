import {assertUserCanDrive, type NewRoute, type Route} from '@tramo/domain';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {addRouteStops} from './addRouteStops.ts';
import {insertRoute} from './routeQueries.ts';

export async function createRoute(
  context: CommandContext,
  {shipmentIds, ...newRoute}: NewRoute,
): Promise<Route> {
  assertUserCanDrive(await getUser(context, newRoute.driverId));

  const route = await insertRoute(context, newRoute);
  return addRouteStops(context, route.id, shipmentIds);
}
