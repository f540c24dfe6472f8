import {notificationEndpoints} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** Returns the numbers of the stops whose changes the route's driver has not acknowledged. */
export function useUnseenStopNumbers(routeId: string): number[] {
  const {data} = useApiQuery(notificationEndpoints.listOfRoute, {
    params: {id: routeId},
  });
  const stops = data?.items.flatMap(notification => notification.stops) ?? [];
  return [...new Set(stops.map(stop => stop.seq))];
}
