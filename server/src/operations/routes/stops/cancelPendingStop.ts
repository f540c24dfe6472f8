import type {PendingStop} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {deleteLoadScans} from '../../../shipments/boxes/boxQueries.ts';
import {publishRouteChange} from '../publishRouteChange.ts';
import {findPendingStop, updateStopStates} from './stopQueries.ts';

/**
 * Cancels and returns the shipment's pending stop, if it has one.
 * The driver holds its loaded boxes until they are scanned.
 */
export async function cancelPendingStop(
  context: CommandContext,
  shipmentId: string,
): Promise<PendingStop | undefined> {
  const stop = await findPendingStop(context, shipmentId);
  if (!stop) {
    return undefined;
  }
  await updateStopStates(context, [stop.id], 'canceled');
  await deleteLoadScans(context, [shipmentId]);
  publishRouteChange(
    context,
    {id: stop.routeId, driverId: stop.driverId},
    stop.isDispatched ? 'stop_canceled' : 'route_changed',
  );
  return stop;
}
