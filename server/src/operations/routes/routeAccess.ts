import {DomainError, type RouteSummary, type User} from '@tramo/domain';

/** Reports another driver's route as absent, like a route of another company. */
export function assertRouteIsVisible(
  user: User,
  route: Pick<RouteSummary, 'id' | 'driverId'>,
): void {
  if (user.role === 'driver' && route.driverId !== user.id) {
    throw new DomainError('not_found', `No route with id=${route.id}`, {
      resource: 'route',
      id: route.id,
    });
  }
}
