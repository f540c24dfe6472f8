import {
  buildNotifiedStop,
  isRouteUndispatched,
  listStopChanges,
  type NotificationContent,
  type Shipment,
  type Stop,
} from '@tramo/domain';
import type {ChangeContext} from '../../platform/context.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {
  findPendingStop,
  getLatestDispatchedStop,
  getStop,
} from '../routes/stops/stopQueries.ts';
import {insertNotification} from './notificationQueries.ts';

/** Writes one notification about `stops`, which share a route. It writes none before that route departs. */
export async function notifyDriver(
  context: ChangeContext,
  stops: Stop[],
  content: NotificationContent,
): Promise<void> {
  const [firstStop] = stops;
  if (!firstStop) {
    return;
  }
  const route = await getRouteSummary(context, firstStop.routeId);
  if (isRouteUndispatched(route)) {
    return;
  }
  await insertNotification(
    context,
    route,
    stops.map(buildNotifiedStop),
    content,
  );
  publishRouteChange(context, route);
}

export async function notifyDriverOfStop(
  context: ChangeContext,
  stopId: string,
  content: NotificationContent,
): Promise<void> {
  await notifyDriver(context, [await getStop(context, stopId)], content);
}

/** Returns the stop at which a driver can still visit `shipment`: the pending one, or the failed one of an open route. */
export function findVisitableStop(
  context: ChangeContext,
  {id, state}: Shipment,
): Promise<Pick<Stop, 'id'> | undefined> {
  return state === 'failed'
    ? getLatestDispatchedStop(context, id)
    : findPendingStop(context, id);
}

export async function notifyDriverOfShipment(
  context: ChangeContext,
  shipment: Shipment,
  content: NotificationContent,
): Promise<void> {
  const stop = await findVisitableStop(context, shipment);
  if (stop) {
    await notifyDriverOfStop(context, stop.id, content);
  }
}

/** Call it after the edit is written, with the shipment as it was before. */
export async function notifyDriverOfEdit(
  context: ChangeContext,
  formerShipment: Shipment,
): Promise<void> {
  const shipment = await getShipment(context, formerShipment.id);
  const changes = listStopChanges(formerShipment, shipment);
  if (changes.length > 0) {
    await notifyDriverOfShipment(context, shipment, {
      type: 'stop_changed',
      changes,
    });
  }
}
