import type {UseQueryResult} from '@tanstack/react-query';
import {routeEndpoints, type Route} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';

export interface RouteDeletion {
  deleteRoute: (onSuccess: () => void) => void;
  isDeleting: boolean;
}

interface RouteDetailModel {
  query: UseQueryResult<Route>;
  deletion: RouteDeletion;
}

export function useRouteDetail(routeId: string): RouteDetailModel {
  const input = {params: {id: routeId}};
  const {mutate, isPending, isSuccess} = useApiMutation(routeEndpoints.delete);
  // A command refreshes every enabled query, which would request the deleted route.
  const query = useApiQuery(routeEndpoints.get, input, {
    enabled: !isPending && !isSuccess,
  });

  return {
    query,
    deletion: {
      deleteRoute: onSuccess => mutate(input, {onSuccess}),
      isDeleting: isPending,
    },
  };
}
