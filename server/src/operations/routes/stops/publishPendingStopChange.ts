import type {CommandContext} from '../../../platform/context.ts';
import {publishRouteChange} from '../publishRouteChange.ts';
import {findPendingStop} from './stopQueries.ts';

/** Announces a change of the route that holds the shipment's pending stop, if it has one. */
export async function publishPendingStopChange(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const stop = await findPendingStop(context, shipmentId);
  if (stop) {
    publishRouteChange(context, {id: stop.routeId, driverId: stop.driverId});
  }
}
