import type {RouteChangeType, RouteSummary} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';

export function publishRouteChange(
  context: CommandContext,
  {id, driverId}: Pick<RouteSummary, 'id' | 'driverId'>,
  type: RouteChangeType = 'route_changed',
): void {
  context.publishChange({type, routeId: id, driverId});
}
