import {notifyManager, type QueryCache} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from '../services/AppServices';
import {isTransientError} from './ApiError';

function findStaleDataTime(queryCache: QueryCache): number | null {
  const updateTimes = queryCache
    .findAll({type: 'active'})
    .filter(
      ({state}) => state.data !== undefined && isTransientError(state.error),
    )
    .map(({state}) => state.dataUpdatedAt);
  return updateTimes.length > 0 ? Math.max(...updateTimes) : null;
}

/**
 * Returns null unless the open screen shows data whose refresh failed. Otherwise it returns the time of the
 * last update in milliseconds, which is 0 for data that was stored before the app started.
 */
export function useStaleDataTime(): number | null {
  const queryCache = useServices().queryClient.getQueryCache();
  // The cache also notifies during a render, which batchCalls defers.
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => findStaleDataTime(queryCache));
}
