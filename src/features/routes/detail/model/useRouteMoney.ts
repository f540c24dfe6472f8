import {cashEndpoints, type RouteMoney} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useCompany} from '@/shared/services/SessionContext';
import type {QueryState} from '@/shared/ui/QueryView';

/** Returns null for a company that uses no cash. */
export function useRouteMoney(routeId: string): QueryState<RouteMoney> | null {
  const {usesCash} = useCompany();
  const query = useApiQuery(
    cashEndpoints.getRouteMoney,
    {params: {id: routeId}},
    {enabled: usesCash},
  );
  return usesCash ? query : null;
}
