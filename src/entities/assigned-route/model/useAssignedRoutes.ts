import {
  getStopStateAfterProof,
  routeEndpoints,
  type Route,
} from '@tramo/domain';
import {useStore} from 'zustand';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {QueuedProof} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import type {QueryState} from '@/shared/ui/QueryView';

/** Returns the signed-in driver's proofs that the server has not confirmed. */
export function useQueuedProofs(): QueuedProof[] {
  const {user} = useSession();
  return useStore(
    useServices().offline.proofQueue.store,
    state => state.items,
  ).filter(item => item.authorId === user.id);
}

function applyQueuedProofs(route: Route, queuedProofs: QueuedProof[]): Route {
  const statesByStopId = new Map(
    queuedProofs
      .filter(item => !item.refusal)
      .map(({fields}) => [fields.stopId, getStopStateAfterProof(fields.kind)]),
  );
  return {
    ...route,
    stops: route.stops.map(stop => ({
      ...stop,
      state: statesByStopId.get(stop.id) ?? stop.state,
    })),
  };
}

/** Returns the driver's open routes, in which a stop with a queued proof is already finished. */
export function useAssignedRoutes(): QueryState<Route[]> {
  const {data, error, isFetching, refetch} = useApiQuery(
    routeEndpoints.listAssigned,
    {},
  );
  const queuedProofs = useQueuedProofs();
  return {
    data: data?.items.map(route => applyQueuedProofs(route, queuedProofs)),
    error,
    isFetching,
    refetch,
  };
}
