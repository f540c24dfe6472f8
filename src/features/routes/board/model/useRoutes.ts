import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {routeEndpoints, type RouteSummary} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {RouteFilter} from '@/shared/navigation/routeParams';

export function useRoutes(
  filter: RouteFilter,
): UseInfiniteQueryResult<RouteSummary[]> {
  return usePagedQuery(routeEndpoints.list, {query: filter});
}
