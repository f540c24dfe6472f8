import {
  assertTransferTarget,
  getDrivingDate,
  getPendingStops,
  selectStopsToTransfer,
  type Route,
  type Stop,
  type StopPosition,
  type Transfer,
} from '@tramo/domain';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxHolders} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {notifyDriver} from '../notifications/notifyDriver.ts';
import {publishRouteChange} from './publishRouteChange.ts';
import {
  getRoute,
  getRouteSummary,
  insertRoute,
  updateRouteDispatch,
} from './routeQueries.ts';
import {saveStopPositions} from './stops/saveVisitOrder.ts';
import {
  insertStops,
  updateStopDispatch,
  updateStopStates,
} from './stops/stopQueries.ts';

/** Replaces `stops` with new stops on the target, and returns those. Without `position` they keep their order. */
async function replaceStops(
  context: CommandContext,
  stops: Stop[],
  targetRouteId: string,
  position: StopPosition | null,
): Promise<Stop[]> {
  await updateStopStates(
    context,
    stops.map(stop => stop.id),
    'transferred',
  );
  await insertStops(
    context,
    targetRouteId,
    stops.map(({shipmentId, seq}) => ({shipmentId, formerSeq: seq})),
  );

  const target = await getRoute(context, targetRouteId);
  const newStops = getPendingStops(target).filter(({shipmentId}) =>
    stops.some(stop => stop.shipmentId === shipmentId),
  );
  await updateRouteDispatch(context, target);
  // A delivery that awaited its load scans on the source still does.
  await updateStopDispatch(
    context,
    newStops.filter(stop => stop.shipment.state === 'out'),
  );
  if (position) {
    await saveStopPositions(context, target, newStops, position);
  }
  return newStops;
}

/** Returns the target route. The shipments stay `out`, and their boxes loaded. */
export async function transferStops(
  context: CommandContext,
  sourceRouteId: string,
  {driverId, stopIds, targetRouteId, position}: Transfer,
): Promise<Route> {
  const source = await getRoute(context, sourceRouteId);
  const stops = selectStopsToTransfer(source, stopIds);
  const driver = await getUser(context, driverId);
  const existingTarget = targetRouteId
    ? await getRouteSummary(context, targetRouteId)
    : null;
  assertTransferTarget({
    source,
    driver,
    target: existingTarget,
    stopCount: stops.length,
  });

  const target =
    existingTarget ??
    (await insertRoute(context, {
      driverId,
      type: source.type,
      date: getDrivingDate(source, context.company.today),
    }));
  const targetStops = await replaceStops(
    context,
    stops,
    target.id,
    existingTarget && position,
  );

  const shipmentIds = stops.map(stop => stop.shipmentId);
  await updateBoxHolders(context, shipmentIds, {driverId, routeId: target.id});
  await appendShipmentEvents(context, shipmentIds, {
    type: 'transferred',
    route: target,
    details: {driverName: driver.name},
  });
  await notifyDriver(context, stops, {
    type: 'stops_transferred_out',
    otherDriverName: driver.name,
  });
  await notifyDriver(context, targetStops, {
    type: 'stops_transferred_in',
    otherDriverName: source.driverName,
  });
  publishRouteChange(context, source, 'stops_transferred_out');
  publishRouteChange(context, target, 'stops_transferred_in');
  return getRoute(context, target.id);
}
