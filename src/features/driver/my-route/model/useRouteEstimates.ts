import {estimateRoutes, type Route, type RouteEstimate} from '@tramo/domain';
import {useMemo} from 'react';
import {useCurrentMinute} from '@/shared/lib/useCurrentMinute';
import {useCompany} from '@/shared/services/SessionContext';

/** Computes the server's estimates on the phone, so that they follow proofs that have not uploaded. */
export function useRouteEstimates(
  routes: Route[] | undefined,
): Map<string, RouteEstimate> {
  const company = useCompany();
  const currentTimeMs = useCurrentMinute();
  return useMemo(
    () => estimateRoutes(routes ?? [], company, new Date(currentTimeMs)),
    [routes, company, currentTimeMs],
  );
}
