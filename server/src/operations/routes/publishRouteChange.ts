import type {RouteChangeType, RouteSummary} from '@tramo/domain';
import type {ChangeContext} from '../../platform/context.ts';

export function publishRouteChange(
  context: ChangeContext,
  {id, driverId}: Pick<RouteSummary, 'id' | 'driverId'>,
  type: RouteChangeType = 'route_changed',
): void {
  context.publishChange({type, routeId: id, driverId});
}
