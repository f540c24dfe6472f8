import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {LocationFailure, PositionFix} from '@/shared/device/location';
import {selectBestFix, type RecentFix} from './selectBestFix';

const MAX_FIX_AGE_MS = 30_000;
const FIX_TIMEOUT_MS = 15_000;
const RESTART_INTERVAL_MS = 2000;

/** A setting of the phone that prevents every proof. */
export type LocationProblem = LocationFailure | 'approximate';

export type Position =
  | {status: 'ready'; fix: PositionFix}
  | {
      status: 'stopped' | 'searching' | 'timed_out' | LocationProblem;
      fix: null;
    };

/** A fix in its store arrived less than 30 s ago. */
export interface PositionWatch {
  store: StoreApi<Position>;
  /** Discards the current fix, also when the watch is already running. */
  startWatch: () => void;
  stopWatch: () => void;
  /** Resolves as soon as the status is not `searching`. */
  waitForPosition: () => Promise<Position>;
}

export function isLocationProblem(
  status: Position['status'],
): status is LocationProblem {
  return ['denied', 'approximate', 'services_off'].includes(status);
}

export function createPositionWatch({
  permissions,
  location,
}: Pick<DeviceServices, 'permissions' | 'location'>): PositionWatch {
  const store = createStore<Position>(() => ({status: 'searching', fix: null}));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelSubscription: (() => void) | undefined;
  let hasRequestedPermission = false;
  let recentFixes: RecentFix[] = [];

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function clearFixes(status: Exclude<Position['status'], 'ready'>): void {
    clearTimeout(timer);
    recentFixes = [];
    store.setState({status, fix: null});
  }

  function startSearch(): void {
    clearFixes('searching');
    replaceTimer(() => clearFixes('timed_out'), FIX_TIMEOUT_MS);
  }

  function publishBestFix(): void {
    recentFixes = recentFixes.filter(({expiresAt}) => expiresAt > Date.now());
    const best = selectBestFix(recentFixes);
    if (best) {
      replaceTimer(publishBestFix, best.expiresAt - Date.now());
      store.setState({status: 'ready', fix: best.fix});
    } else {
      startSearch();
    }
  }

  function acceptFix(fix: PositionFix): void {
    recentFixes.unshift({fix, expiresAt: Date.now() + MAX_FIX_AGE_MS});
    publishBestFix();
  }

  function reportProblem(status: LocationProblem): void {
    clearFixes(status);
    if (status === 'services_off') {
      replaceTimer(retrySubscription, RESTART_INTERVAL_MS);
    }
  }

  /** No event says that location was turned on. It is on when a new subscription reports no failure. */
  function retrySubscription(): void {
    replaceTimer(startSearch, RESTART_INTERVAL_MS);
    cancelSubscription?.();
    cancelSubscription = subscribeToLocation();
  }

  function subscribeToLocation(): () => void {
    let isCanceled = false;
    let stopUpdates: (() => void) | undefined;
    // A request sends an Android app to the background, so a request at each resume would repeat forever.
    const permissionResult = hasRequestedPermission
      ? location.checkPermission()
      : permissions.requestLocation();
    hasRequestedPermission = true;

    void permissionResult.then(permission => {
      if (isCanceled) {
        return;
      }
      if (permission === 'granted') {
        stopUpdates = location.watchPosition(acceptFix, reportProblem);
      } else {
        reportProblem(permission);
      }
    });
    return () => {
      isCanceled = true;
      stopUpdates?.();
    };
  }

  return {
    store,
    startWatch() {
      cancelSubscription?.();
      startSearch();
      cancelSubscription = subscribeToLocation();
    },
    stopWatch() {
      cancelSubscription?.();
      cancelSubscription = undefined;
      clearFixes('stopped');
    },
    waitForPosition: () =>
      new Promise(resolve => {
        const unsubscribe = store.subscribe(resolveWhenSettled);
        function resolveWhenSettled(position: Position): void {
          if (position.status !== 'searching') {
            unsubscribe();
            resolve(position);
          }
        }
        resolveWhenSettled(store.getState());
      }),
  };
}
