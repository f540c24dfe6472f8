import {
  applyLoadScan,
  assertRouteCanLoad,
  assertRouteIsVisible,
  type CodeScan,
  type LoadScanResult,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {getScanMatch} from '../../shipments/scans/scanQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary, updateRouteState} from '../routes/routeQueries.ts';
import {dispatchStops} from '../routes/stops/dispatchStops.ts';
import {isStopLeftBehind} from '../routes/stops/removedStopQueries.ts';
import {findPendingStop, getStop} from '../routes/stops/stopQueries.ts';

export async function loadBox(
  context: CommandContext,
  routeId: string,
  scan: CodeScan,
): Promise<LoadScanResult> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsVisible(context.accessScope, route);
  assertRouteCanLoad(route);

  const match = await getScanMatch(context, scan);
  const pendingStop = await findPendingStop(context, match.shipment.id);
  const result = applyLoadScan({
    route,
    code: scan.code,
    match,
    pendingStop,
    isLeftBehind:
      !pendingStop &&
      (await isStopLeftBehind(context, routeId, match.shipment.id)),
    maxAttempts: context.company.maxAttempts,
    now: context.now,
  });
  if (result.outcome !== 'loaded') {
    return result;
  }

  await updateBoxes(context, [result.box]);
  if (route.state === 'draft') {
    await updateRouteState(context, routeId, 'loading');
  }
  if (result.shipment.state !== match.shipment.state) {
    await transitionShipments(
      context,
      [match.shipment],
      result.shipment.state,
      {route},
    );
  }
  if (
    pendingStop &&
    route.state === 'dispatched' &&
    result.shipment.state === 'loaded'
  ) {
    await dispatchStops(context, route, [
      await getStop(context, pendingStop.id),
    ]);
    result.shipment.state = 'out';
  }
  publishRouteChange(context, route);
  return result;
}
