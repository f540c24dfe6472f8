import {
  assertRouteState,
  assertShipmentsAreRoutable,
  assertStopCountIsAllowed,
  assertUserCanDrive,
  countPendingStops,
  getPendingStops,
  OPEN_STATES,
  type Route,
  type StopPosition,
} from '@tramo/domain';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {notifyDriver} from '../notifications/notifyDriver.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {getRoute, getRouteSummary} from './routeQueries.ts';
import {dispatchStops} from './stops/dispatchStops.ts';
import {saveStopPositions} from './stops/saveVisitOrder.ts';
import {insertStops} from './stops/stopQueries.ts';

async function appendStops(
  context: CommandContext,
  routeId: string,
  shipmentIds: string[],
): Promise<Route> {
  const route = await getRouteSummary(context, routeId);
  assertRouteState(route, OPEN_STATES);
  assertStopCountIsAllowed(countPendingStops(route) + shipmentIds.length);
  const shipments = await getShipments(context, shipmentIds);
  assertShipmentsAreRoutable(shipments, context.company.maxAttempts);

  await insertStops(
    context,
    routeId,
    shipmentIds.map(shipmentId => ({shipmentId, formerSeq: null})),
  );
  await transitionShipments(context, shipments, 'routed', {route});
  publishRouteChange(context, route);
  return getRoute(context, routeId);
}

/** On a dispatched route a pickup is out at once, and a delivery after its last load scan. */
export async function addRouteStops(
  context: CommandContext,
  routeId: string,
  shipmentIds: string[],
  position?: StopPosition,
): Promise<Route> {
  const route = await appendStops(context, routeId, shipmentIds);
  if (route.state === 'draft' && !position) {
    return route;
  }

  const stops = getPendingStops(route).filter(stop =>
    shipmentIds.includes(stop.shipmentId),
  );
  await saveStopPositions(context, route, stops, position);
  if (route.state === 'dispatched') {
    assertUserCanDrive(await getUser(context, route.driverId));
    const pickups = stops.filter(stop => stop.shipment.type === 'pickup');
    await dispatchStops(context, route, pickups);
    await notifyDriver(context, stops, {type: 'stops_added'});
  }
  return getRoute(context, routeId);
}
