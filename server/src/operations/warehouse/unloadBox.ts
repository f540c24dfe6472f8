import {
  assertBoxCanBeUnloaded,
  assertRouteIsUndispatched,
  assertRouteIsVisible,
  type CodeScan,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getScanMatch} from '../../shipments/scans/scanQueries.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {findPendingStop} from '../routes/stops/stopQueries.ts';
import {receiveBox} from './receiveBox.ts';

/** Once the route has departed, only Receiving takes a box from its driver. */
export async function unloadBox(
  context: CommandContext,
  routeId: string,
  scan: CodeScan,
): Promise<void> {
  const route = await getRouteSummary(context, routeId);
  assertRouteIsVisible(context.accessScope, route);
  assertRouteIsUndispatched(route);

  const match = await getScanMatch(context, scan);
  const pendingStop = await findPendingStop(context, match.shipment.id);
  assertBoxCanBeUnloaded({route, match, pendingStop});
  await receiveBox(context, match, {...scan, confirmed: true});
}
