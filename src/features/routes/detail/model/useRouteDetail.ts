import type {UseQueryResult} from '@tanstack/react-query';
import {
  routeEndpoints,
  routeEstimateEndpoints,
  type Route,
  type RouteEstimate,
} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {MINUTE_MS} from '@/shared/lib/useCurrentMinute';

export interface RouteDeletion {
  deleteRoute: (onSuccess: () => void) => void;
  isDeleting: boolean;
}

interface RouteDetailModel {
  query: UseQueryResult<Route>;
  estimate: RouteEstimate | undefined;
  deletion: RouteDeletion;
}

export function useRouteDetail(routeId: string): RouteDetailModel {
  const input = {params: {id: routeId}};
  const {mutate, isPending, isSuccess} = useApiMutation(routeEndpoints.delete);
  // A command refreshes every enabled query, which would request the deleted route.
  const enabled = !isPending && !isSuccess;
  const query = useApiQuery(routeEndpoints.get, input, {enabled});
  const estimateQuery = useApiQuery(routeEstimateEndpoints.get, input, {
    enabled,
    refetchInterval: MINUTE_MS,
  });

  return {
    query,
    estimate: estimateQuery.data,
    deletion: {
      deleteRoute: onSuccess => mutate(input, {onSuccess}),
      isDeleting: isPending,
    },
  };
}
