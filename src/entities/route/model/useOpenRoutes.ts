import {
  routeEndpoints,
  type RouteState,
  type RouteSummary,
} from '@tramo/domain';
import {useListQuery} from '@/shared/api/queryHooks';

function useRoutesInState(state: RouteState, enabled: boolean): RouteSummary[] {
  return (
    useListQuery(routeEndpoints.list, {query: {state}}, {enabled}).data ?? []
  );
}

/** Returns the routes of any date that are not closed, drafts first. */
export function useOpenRoutes(enabled = true): RouteSummary[] {
  return [
    ...useRoutesInState('draft', enabled),
    ...useRoutesInState('loading', enabled),
    ...useRoutesInState('dispatched', enabled),
  ];
}
