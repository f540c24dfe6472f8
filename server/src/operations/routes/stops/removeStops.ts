import {
  groupBy,
  omitReceivedPickups,
  ROUTABLE_STATES,
  type RouteSummary,
  type Stop,
} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {deleteLoadScans} from '../../../shipments/boxes/boxQueries.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {publishRouteChange} from '../publishRouteChange.ts';
import {insertRemovedStops} from './removedStopQueries.ts';
import {deleteStops, updateStopNumbers} from './stopQueries.ts';

/**
 * Deletes pending stops that have not departed, and makes their shipments routable again.
 * The driver holds their loaded boxes until they are scanned.
 */
export async function removeStops(
  context: CommandContext,
  route: RouteSummary,
  stops: Stop[],
  eventType: 'unrouted' | 'left_behind',
): Promise<void> {
  await deleteStops(context, stops);
  await insertRemovedStops(
    context,
    route.id,
    stops.map(({shipmentId, seq}) => ({
      shipmentId,
      seq: route.state === 'draft' ? null : seq,
      isLeftBehind: eventType === 'left_behind',
    })),
  );
  // Stop numbers freeze at the first load scan, so only a draft closes the gap.
  if (route.state === 'draft') {
    await updateStopNumbers(context, route.id);
  }
  await deleteLoadScans(
    context,
    stops.map(stop => stop.shipmentId),
  );
  const shipments = omitReceivedPickups(stops).map(stop => stop.shipment);
  for (const [type, group] of groupBy(shipments, shipment => shipment.type)) {
    await transitionShipments(context, group, ROUTABLE_STATES[type], {
      type: eventType,
      route,
    });
  }
  publishRouteChange(context, route);
}
