import type {Box} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {publishRouteChange} from './publishRouteChange.ts';

/** Updates the lists of the driver who held `box`, which is given as it was before the change. */
export function publishHolderChange(
  context: CommandContext,
  {holder}: Box,
): void {
  if (holder?.routeId) {
    publishRouteChange(context, {
      id: holder.routeId,
      driverId: holder.driverId,
    });
  }
}
