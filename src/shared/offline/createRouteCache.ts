import {
  failureReasonEndpoints,
  routeEndpoints,
  type Proof,
} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {ApiClient} from '@/shared/api/createApiClient';
import {fetchAllItems} from '@/shared/api/fetchPages';
import type {KeyValueStorage} from '@/shared/device/storage';
import {parseRouteSnapshot, type RouteSnapshot} from './routeSnapshot';

const SNAPSHOT_KEY = 'route-cache/1/snapshot';
const OUTCOMES_KEY = 'route-cache/1/outcomes';

export interface SnapshotChange {
  /** Null for the first snapshot after a sign-in. */
  previous: RouteSnapshot | null;
  current: RouteSnapshot;
}

/** What a proof means for its stop. */
export interface ProofOutcome extends Pick<Proof, 'stopId' | 'kind'> {
  isInReview: boolean;
  // These are absent from the outcomes that version 1.0.0 stored.
  at?: string;
  pickedBoxes?: Proof['pickedBoxes'];
  undeliveredBoxes?: Proof['undeliveredBoxes'];
  /** The server's response, which a queued proof lacks too. */
  proof?: Proof;
}

interface RouteCacheState {
  snapshot: RouteSnapshot | null;
  /** Those of the proofs that have left the queue since `snapshot` was requested. */
  confirmedOutcomes: ProofOutcome[];
}

/** The phone's copy of what a driver needs from the server. */
export interface RouteCache {
  store: StoreApi<RouteCacheState>;
  restoreCache: () => Promise<void>;
  /** Returns null when the response was obsolete. */
  refreshSnapshot: (userId: string) => Promise<SnapshotChange | null>;
  recordProof: (proof: Proof) => Promise<void>;
  clearCache: () => Promise<void>;
}

/** With full storage the copy in memory still serves, and uploads must continue, since they free space. */
function ignoreStorageError(): void {}

export function createRouteCache(
  api: ApiClient,
  storage: KeyValueStorage,
): RouteCache {
  const store = createStore<RouteCacheState>(() => ({
    snapshot: null,
    confirmedOutcomes: [],
  }));
  // The response to a newer request and a sign-out both make a response that is still pending obsolete.
  let generation = 0;
  let storedGeneration = 0;

  function writeOutcomes(): Promise<void> {
    return storage.setItem(
      OUTCOMES_KEY,
      JSON.stringify(store.getState().confirmedOutcomes),
    );
  }

  return {
    store,
    async restoreCache() {
      const snapshot = await storage.getItem(SNAPSHOT_KEY);
      const outcomes = (await storage.getItem(OUTCOMES_KEY)) ?? '[]';
      store.setState({
        snapshot: snapshot ? parseRouteSnapshot(snapshot) : null,
        confirmedOutcomes: JSON.parse(outcomes) as ProofOutcome[],
      });
    },
    async refreshSnapshot(userId) {
      const requestGeneration = ++generation;
      // Only a proof that was confirmed before the request is certain to show in the response.
      const includedOutcomes = new Set(store.getState().confirmedOutcomes);
      const [{items: routes, ...driverRecords}, failureReasons] =
        await Promise.all([
          api.request(routeEndpoints.listAssigned, {}),
          fetchAllItems(api, failureReasonEndpoints.list, {query: {}}),
        ]);
      if (requestGeneration < storedGeneration) {
        return null;
      }
      storedGeneration = requestGeneration;

      const previous = store.getState().snapshot;
      const snapshot = {userId, routes, ...driverRecords, failureReasons};
      const confirmedOutcomes = store
        .getState()
        .confirmedOutcomes.filter(outcome => !includedOutcomes.has(outcome));
      store.setState({snapshot, confirmedOutcomes});
      await storage
        .setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
        .then(writeOutcomes)
        .catch(ignoreStorageError);
      return {previous, current: snapshot};
    },
    async recordProof(proof) {
      const {stopId, kind, at, pickedBoxes, undeliveredBoxes, status} = proof;
      const outcome = {
        stopId,
        kind,
        at,
        pickedBoxes,
        undeliveredBoxes,
        proof,
        isInReview: status === 'pending_review',
      };
      store.setState(({confirmedOutcomes}) => ({
        confirmedOutcomes: [...confirmedOutcomes, outcome],
      }));
      await writeOutcomes().catch(ignoreStorageError);
    },
    async clearCache() {
      storedGeneration = ++generation;
      store.setState(store.getInitialState());
      await Promise.allSettled([
        storage.removeItem(SNAPSHOT_KEY),
        storage.removeItem(OUTCOMES_KEY),
      ]);
    },
  };
}
