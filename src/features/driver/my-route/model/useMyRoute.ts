import type {Route} from '@tramo/domain';
import {useState} from 'react';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {countStops} from '@/entities/assigned-route/model/visits';
import type {QueryState} from '@/shared/ui/QueryView';
import {useDraftRecovery} from './useDraftRecovery';

interface MyRoute {
  query: QueryState<Route[]>;
  /** The route that the driver selected, or else the one to work on now. */
  route: Route | undefined;
  selectRoute: (routeId: string) => void;
}

function findCurrentRoute(routes: Route[]): Route | undefined {
  const dispatchedRoutes = routes.filter(({state}) => state === 'dispatched');
  return (
    dispatchedRoutes.find(route => countStops(route, 'pending') > 0) ??
    dispatchedRoutes.at(-1) ??
    routes[0]
  );
}

export function useMyRoute(): MyRoute {
  const query = useAssignedRoutes();
  const routes = query.data ?? [];
  const [selectedRouteId, selectRoute] = useState<string>();
  useDraftRecovery(routes);

  return {
    query,
    route:
      routes.find(({id}) => id === selectedRouteId) ?? findCurrentRoute(routes),
    selectRoute,
  };
}
