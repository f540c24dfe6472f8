import {
  assertMoveTarget,
  getRouteType,
  selectStopsToMove,
  type Route,
  type StopMove,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {addRouteStops} from './addRouteStops.ts';
import {createRoute} from './createRoute.ts';
import {getRoute, getRouteSummary} from './routeQueries.ts';
import {removeStops} from './stops/removeStops.ts';

/** Returns the target route. A box that is already loaded stays on its vehicle until it is scanned. */
export async function moveStops(
  context: CommandContext,
  sourceRouteId: string,
  move: StopMove,
): Promise<Route> {
  const source = await getRoute(context, sourceRouteId);
  const stops = selectStopsToMove(source, move.stopIds);
  const shipmentIds = stops.map(stop => stop.shipmentId);

  await removeStops(context, source, stops, 'unrouted');
  if ('targetRouteId' in move) {
    assertMoveTarget(
      await getRouteSummary(context, move.targetRouteId),
      source,
    );
    return addRouteStops(context, move.targetRouteId, shipmentIds);
  }
  return createRoute(context, {
    driverId: move.driverId,
    date: source.date,
    type: getRouteType(stops),
    shipmentIds,
  });
}
