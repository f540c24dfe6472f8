import type {QueryClient} from '@tanstack/react-query';
import {routeEndpoints} from '@tramo/domain';

const MIN_REFRESH_INTERVAL_MS = 600;

/** Queries that scans, routes and proofs leave unchanged, or that are too costly to follow them. */
const NON_OPERATIONAL_PATH =
  /^\/(company|users|clients|zones|instructions|failure-reasons|imports|rates|reports|settlement)/;

/** `RouteSync` fetches it, also while no screen shows it. */
const ASSIGNED_ROUTES_PATH = routeEndpoints.listAssigned.path;

interface QueryRefresher {
  requestRefresh: (scope: 'operations' | 'all') => void;
  stopRefreshing: () => void;
}

/** Coalesces refreshes: the next one starts only after the previous one has finished and a pause has passed. */
export function createQueryRefresher(queryClient: QueryClient): QueryRefresher {
  let requestedScope: 'operations' | 'all' | null = null;
  let isRefreshing = false;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshWhileRequested(): Promise<void> {
    isRefreshing = true;
    while (requestedScope) {
      const scope = requestedScope;
      requestedScope = null;
      await Promise.all([
        queryClient.invalidateQueries({
          predicate: ({queryKey}) =>
            queryKey[0] !== ASSIGNED_ROUTES_PATH &&
            (scope === 'all' ||
              !NON_OPERATIONAL_PATH.test(String(queryKey[0]))),
        }),
        new Promise<void>(resolve => {
          pauseTimer = setTimeout(resolve, MIN_REFRESH_INTERVAL_MS);
        }),
      ]);
    }
    isRefreshing = false;
  }

  return {
    requestRefresh(scope) {
      requestedScope = requestedScope === 'all' ? 'all' : scope;
      if (!isRefreshing) {
        void refreshWhileRequested();
      }
    },
    stopRefreshing() {
      requestedScope = null;
      clearTimeout(pauseTimer);
    },
  };
}
