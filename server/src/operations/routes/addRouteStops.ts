import {
  assertRouteIsUndispatched,
  assertShipmentsAreRoutable,
  assertStopCountIsAllowed,
  countPendingStops,
  type Route,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {getRoute, getRouteSummary} from './routeQueries.ts';
import {insertStops} from './stops/stopQueries.ts';

export async function addRouteStops(
  context: CommandContext,
  routeId: string,
  shipmentIds: string[],
): Promise<Route> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsUndispatched(route);
  assertStopCountIsAllowed(countPendingStops(route) + shipmentIds.length);
  const shipments = await getShipments(context, shipmentIds);
  assertShipmentsAreRoutable(
    shipments,
    route.type,
    context.company.maxAttempts,
  );

  await insertStops(
    context,
    routeId,
    shipmentIds.map(shipmentId => ({shipmentId, formerSeq: null})),
  );
  await transitionShipments(context, shipments, 'routed', {route});
  publishRouteChange(context, route);
  return getRoute(context, routeId);
}
