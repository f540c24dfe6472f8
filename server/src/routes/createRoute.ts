import {
  assertShipmentsAreRoutable,
  assertStopCountIsAllowed,
  assertUserCanDrive,
  type NewRoute,
  type Route,
} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {getShipments} from '../shipments/shipmentQueries.ts';
import {transitionShipments} from '../shipments/transitionShipments.ts';
import {appendStops} from '../stops/stopQueries.ts';
import {getUser} from '../users/userQueries.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {getRoute, insertRoute} from './routeQueries.ts';

export async function createRoute(
  context: CommandContext,
  {shipmentIds, ...newRoute}: NewRoute,
): Promise<Route> {
  assertStopCountIsAllowed(shipmentIds.length);
  assertUserCanDrive(await getUser(context, newRoute.driverId));
  const shipments = await getShipments(context, shipmentIds);
  assertShipmentsAreRoutable(
    shipments,
    newRoute.type,
    context.company.maxAttempts,
  );

  const route = await insertRoute(context, newRoute);
  await appendStops(context, route.id, shipmentIds);
  await transitionShipments(context, shipments, 'routed', {route});
  publishRouteChange(context, route);
  return getRoute(context, route.id);
}
