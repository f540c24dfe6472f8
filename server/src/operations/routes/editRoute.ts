import {
  assertRouteIsUndispatched,
  assertUserCanDrive,
  type Route,
  type RouteChanges,
  type RouteSummary,
} from '@tramo/domain';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateVehicleDriver} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {
  getRoute,
  getRouteSummary,
  updateRouteAssignment,
} from './routeQueries.ts';

/** The boxes that are already loaded go with the route. */
async function changeDriver(
  context: CommandContext,
  route: RouteSummary,
  driverId: string,
): Promise<void> {
  const driver = await getUser(context, driverId);
  assertUserCanDrive(driver);
  await appendShipmentEvents(
    context,
    await updateVehicleDriver(context, route.id, driverId),
    {type: 'transferred', route, details: {driverName: driver.name}},
  );
  // The former driver's phone has to drop the route.
  publishRouteChange(context, route);
}

export async function editRoute(
  context: CommandContext,
  routeId: string,
  changes: RouteChanges,
): Promise<Route> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsUndispatched(route);
  const updatedRoute = {...route, ...changes};
  if (updatedRoute.driverId !== route.driverId) {
    await changeDriver(context, route, updatedRoute.driverId);
  }

  await updateRouteAssignment(context, updatedRoute);
  publishRouteChange(context, updatedRoute);
  return getRoute(context, routeId);
}
