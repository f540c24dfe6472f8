import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {routeEndpoints, type Route} from '@tramo/domain';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {getQueryKey} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import type {QueryState} from '@/shared/ui/QueryView';
import {buildLocalRoutes} from './buildLocalRoutes';
import {useQueuedProofs} from './useQueuedProofs';

/** Returns the driver's open routes from the phone's copy, in which a stop with a saved proof is already finished. */
export function useAssignedRoutes(): QueryState<Route[]> {
  const {routeCache, routeSync, uploader} = useServices().offline;
  const {user} = useSession();
  const {snapshot, confirmedOutcomes} = useStore(routeCache.store);
  const isUploading = useStore(uploader.store, state => state.isUploading);
  const queuedProofs = useQueuedProofs();
  const ownSnapshot = snapshot?.userId === user.id ? snapshot : undefined;

  const {error, isFetching, refetch} = useQuery({
    queryKey: getQueryKey(routeEndpoints.listAssigned, {}),
    queryFn: () => routeSync.syncRoutes().then(() => null),
    // The phone's copy counts as data of unknown age, which a failed request marks as stale.
    initialData: ownSnapshot ? null : undefined,
    initialDataUpdatedAt: 0,
    // One request after the last upload covers them all.
    enabled: !isUploading || !ownSnapshot,
    subscribed: useIsFocused(),
  });

  const data = useMemo(
    () =>
      ownSnapshot &&
      buildLocalRoutes(ownSnapshot, confirmedOutcomes, queuedProofs),
    [ownSnapshot, confirmedOutcomes, queuedProofs],
  );

  return {data, error, isFetching, refetch};
}
