import type {CommandContext} from '../../../platform/context.ts';
import {queryOptionalRow} from '../../../platform/db/query.ts';
import {unloadBoxes} from '../../../shipments/boxes/boxQueries.ts';
import {publishRouteChange} from '../publishRouteChange.ts';

/** Cancels the shipment's pending stop, if it has one, and alerts a driver who has departed with it. */
export async function cancelPendingStop(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const route = await queryOptionalRow<{
    id: string;
    driverId: string;
    isDispatched: boolean;
  }>(
    context.db,
    `UPDATE stops
     SET state = 'canceled'
     FROM routes
     WHERE stops.company_id = $1 AND shipment_id = $2 AND stops.state = 'pending'
       AND routes.company_id = $1 AND routes.id = route_id
     RETURNING routes.id, driver_id, stops.dispatched_at IS NOT NULL AS is_dispatched`,
    [context.companyId, shipmentId],
  );
  if (!route) {
    return;
  }
  if (!route.isDispatched) {
    await unloadBoxes(context, [shipmentId]);
  }
  publishRouteChange(
    context,
    route,
    route.isDispatched ? 'stop_canceled' : 'route_changed',
  );
}
