import type {QueryClient, UseQueryResult} from '@tanstack/react-query';
import {routePlanEndpoints, type RoutePlan} from '@tramo/domain';
import {cacheResponse, useApiQuery} from '@/shared/api/queryHooks';

export function cachePlan(queryClient: QueryClient, plan: RoutePlan): void {
  cacheResponse(
    queryClient,
    routePlanEndpoints.get,
    {params: {id: plan.id}},
    plan,
  );
}

/** A plan is large and changes only by this user's commands, so live updates do not refresh it. */
export function useRoutePlan(id: string): UseQueryResult<RoutePlan> {
  return useApiQuery(
    routePlanEndpoints.get,
    {params: {id}},
    {staleTime: 'static'},
  );
}
