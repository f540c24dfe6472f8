import {omitReceivedPickups, type RouteSummary, type Stop} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {updateStopDispatch} from './stopQueries.ts';

/** Sends out pickups and fully loaded deliveries, after which their stops accept a proof. */
export async function dispatchStops(
  context: CommandContext,
  route: RouteSummary,
  stops: Stop[],
): Promise<void> {
  await updateStopDispatch(context, stops);
  await transitionShipments(
    context,
    omitReceivedPickups(stops).map(stop => stop.shipment),
    'out',
    {route},
  );
}
