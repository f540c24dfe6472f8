import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {routeEndpoints, type Route} from '@tramo/domain';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getQueryKey} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import type {QueryState} from '@/shared/ui/QueryView';
import {applyProofOutcomes} from './applyProofOutcomes';
import {useQueuedProofs} from './useQueuedProofs';

/** Returns the driver's open routes from the phone's copy, in which a stop with a saved proof is already finished. */
export function useAssignedRoutes(): QueryState<Route[]> {
  const {routeCache, routeSync, uploader} = useServices().offline;
  const {user} = useSession();
  const {snapshot, confirmedOutcomes} = useStore(routeCache.store);
  const isUploading = useStore(uploader.store, state => state.isUploading);
  const queuedProofs = useQueuedProofs();
  const cachedRoutes = snapshot?.userId === user.id ? snapshot.routes : null;

  const {error, isFetching, refetch} = useQuery({
    queryKey: getQueryKey(routeEndpoints.listAssigned, {}),
    queryFn: () => routeSync.syncRoutes().then(() => null),
    // One request after the last upload covers them all.
    enabled: !isUploading || !cachedRoutes,
    subscribed: useIsFocused(),
  });

  const data = useMemo(() => {
    const queuedOutcomes = queuedProofs.map(({fields}) => ({
      stopId: fields.stopId,
      kind: fields.kind,
      at: fields.at,
      pickedBoxes: fields.pickedBoxes,
      isInReview: fields.requestReview ?? false,
    }));
    return cachedRoutes
      ? applyProofOutcomes(cachedRoutes, [
          ...confirmedOutcomes,
          ...queuedOutcomes,
        ])
      : undefined;
  }, [cachedRoutes, confirmedOutcomes, queuedProofs]);

  return {data, error, isFetching, refetch};
}
