import {createStore, type StoreApi} from 'zustand';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {LocationFailure, PositionFix} from '@/shared/device/location';

const MAX_FIX_AGE_MS = 30_000;
const FIX_TIMEOUT_MS = 15_000;

/** A setting of the phone that prevents every proof. */
export type LocationProblem = LocationFailure | 'approximate';

export type Position =
  | {status: 'ready'; fix: PositionFix}
  | {
      status: 'stopped' | 'searching' | 'timed_out' | LocationProblem;
      fix: null;
    };

/** A fix in its store is always under 30 s old. */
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

  function setPosition(position: Position): void {
    clearTimeout(timer);
    if (position.fix) {
      timer = setTimeout(
        () => setPosition({status: 'searching', fix: null}),
        position.fix.timestamp + MAX_FIX_AGE_MS - Date.now(),
      );
    } else if (position.status === 'searching') {
      timer = setTimeout(
        () => setPosition({status: 'timed_out', fix: null}),
        FIX_TIMEOUT_MS,
      );
    }
    store.setState(position);
  }

  function acceptFix(fix: PositionFix): void {
    if (Date.now() - fix.timestamp < MAX_FIX_AGE_MS) {
      setPosition({status: 'ready', fix});
    }
  }

  function reportProblem(status: LocationProblem): void {
    setPosition({status, fix: null});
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
      setPosition({status: 'searching', fix: null});
      cancelSubscription = subscribeToLocation();
    },
    stopWatch() {
      cancelSubscription?.();
      cancelSubscription = undefined;
      setPosition({status: 'stopped', fix: null});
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
