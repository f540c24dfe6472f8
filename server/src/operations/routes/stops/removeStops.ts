import {
  omitReceivedPickups,
  ROUTABLE_STATES,
  type RouteSummary,
  type Stop,
} from '@tramo/domain';
import type {CommandContext} from '../../../platform/context.ts';
import {executeStatement} from '../../../platform/db/query.ts';
import {unloadBoxes} from '../../../shipments/boxes/boxQueries.ts';
import {transitionShipments} from '../../../shipments/transitionShipments.ts';
import {publishRouteChange} from '../publishRouteChange.ts';
import {renumberStops} from './stopQueries.ts';

/** Deletes pending stops of an undispatched route, and makes their shipments routable again. */
export async function removeStops(
  context: CommandContext,
  route: RouteSummary,
  stops: Stop[],
  eventType: 'unrouted' | 'left_behind',
): Promise<void> {
  await executeStatement(
    context.db,
    'DELETE FROM stops WHERE company_id = $1 AND id = ANY($2)',
    [context.companyId, stops.map(stop => stop.id)],
  );
  // Stop numbers freeze at the first load scan, so only a draft closes the gap.
  if (route.state === 'draft') {
    await renumberStops(context, route.id);
  }
  await unloadBoxes(
    context,
    stops.map(stop => stop.shipmentId),
  );
  await transitionShipments(
    context,
    omitReceivedPickups(stops).map(stop => stop.shipment),
    ROUTABLE_STATES[route.type],
    {type: eventType, route},
  );
  publishRouteChange(context, route);
}
