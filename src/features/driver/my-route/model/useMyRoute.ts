import type {Route, Stop} from '@tramo/domain';
import {useCallback, useState} from 'react';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import {
  canTakeProof,
  countStops,
  groupIntoVisits,
  type Visit,
} from '@/entities/assigned-route/model/visits';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {QueryState} from '@/shared/ui/QueryView';
import {useDraftRecovery} from './useDraftRecovery';

export interface VisitSelection {
  /** The visit that the driver moved to the card, as it was then. */
  selectedVisit: Visit | undefined;
  /** Moves the stop's visit to the card if it can take a proof, and otherwise opens its proof. */
  openStop: (stop: Pick<Stop, 'id' | 'routeId'>) => void;
  openSavedProof: (visit: Visit) => void;
  clearSelection: () => void;
}

interface MyRoute {
  query: QueryState<Route[]>;
  /** The route that the driver selected, or else the one to work on now. */
  route: Route | undefined;
  selectRoute: (routeId: string) => void;
  selection: VisitSelection;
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
  const [selectedVisit, setSelectedVisit] = useState<Visit>();
  const navigation = useAppNavigation();
  useDraftRecovery(routes);

  const openSavedProof = useCallback(
    ({stops, firstStop}: Visit) =>
      navigation.navigate('FinishedStop', {
        stopIds: stops.map(stop => stop.id),
        seq: firstStop.seq,
      }),
    [navigation],
  );

  const openStop = useCallback<VisitSelection['openStop']>(
    ({id, routeId}) => {
      const route = query.data?.find(other => other.id === routeId);
      const visit = groupIntoVisits(route?.stops ?? []).find(({stops}) =>
        stops.some(stop => stop.id === id),
      );
      if (!visit || visit.state === 'at_depot') {
        return;
      }
      if (canTakeProof(visit.firstStop)) {
        // The current route stays unselected, so that the next one follows when it is finished.
        selectRoute(
          route === findCurrentRoute(query.data ?? []) ? undefined : routeId,
        );
        setSelectedVisit(visit);
      } else {
        setSelectedVisit(undefined);
        openSavedProof(visit);
      }
    },
    [query.data, openSavedProof],
  );

  return {
    query,
    route:
      routes.find(({id}) => id === selectedRouteId) ?? findCurrentRoute(routes),
    selectRoute,
    selection: {
      selectedVisit,
      openStop,
      openSavedProof,
      clearSelection: () => setSelectedVisit(undefined),
    },
  };
}
