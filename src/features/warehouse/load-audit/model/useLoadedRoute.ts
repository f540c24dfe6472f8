import type {UseQueryResult} from '@tanstack/react-query';
import {routeEndpoints, type Route} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

export function useLoadedRoute(routeId: string): UseQueryResult<Route> {
  return useApiQuery(routeEndpoints.get, {params: {id: routeId}});
}
