import {assertUserCanDrive, type NewRoute, type Route} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {getUser} from '../users/userQueries.ts';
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
