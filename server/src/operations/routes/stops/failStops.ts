import {omitReceivedPickups, type RouteSummary, type Stop} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {publishRouteChange} from '../publishRouteChange.ts';
import {updateStopStates} from './stopQueries.ts';

/** Fails pending stops of a dispatched route. They have no applied proof, so they count no attempt. */
export async function failStops(
  context: CommandContext,
  route: Pick<RouteSummary, 'id' | 'number' | 'driverId'>,
  stops: Pick<Stop, 'id' | 'shipment'>[],
  eventType: 'not_attempted' | 'failed',
): Promise<void> {
  await updateStopStates(
    context,
    stops.map(stop => stop.id),
    'failed',
  );
  await transitionShipments(
    context,
    omitReceivedPickups(stops).map(stop => stop.shipment),
    'failed',
    {type: eventType, route},
  );
  publishRouteChange(context, route);
}
