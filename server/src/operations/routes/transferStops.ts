import {
  assertTransferTarget,
  getDrivingDate,
  getPendingStops,
  selectStopsToTransfer,
  type Route,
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
  updateRouteState,
} from './routeQueries.ts';
import {
  insertStops,
  updateStopDispatch,
  updateStopStates,
} from './stops/stopQueries.ts';

/** Returns the target route. The shipments stay `out`, and their boxes loaded. */
export async function transferStops(
  context: CommandContext,
  sourceRouteId: string,
  {driverId, stopIds, targetRouteId}: Transfer,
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
  await updateRouteState(context, target.id, 'dispatched');
  await updateStopStates(
    context,
    stops.map(stop => stop.id),
    'transferred',
  );
  await insertStops(
    context,
    target.id,
    stops.map(({shipmentId, seq}) => ({shipmentId, formerSeq: seq})),
  );
  const targetStops = getPendingStops(await getRoute(context, target.id));
  await updateStopDispatch(
    context,
    targetStops.filter(stop => !stop.dispatchedProofRules),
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
  await notifyDriver(
    context,
    targetStops.filter(stop => shipmentIds.includes(stop.shipmentId)),
    {type: 'stops_transferred_in', otherDriverName: source.driverName},
  );
  publishRouteChange(context, source, 'stops_transferred_out');
  publishRouteChange(context, target, 'stops_transferred_in');
  return getRoute(context, target.id);
}
