import {focusManager} from '@tanstack/react-query';
import {LOCALES} from '@tramo/domain';
import {combineCleanups} from '@/shared/lib/combineCleanups';
import {subscribeToAppState} from '@/shared/lib/subscribeToAppState';
import type {AppServices} from '@/shared/services/AppServices';
import {getAccessKey} from '@/shared/store/getAccessKey';
import {clearUserData} from './clearUserData';

/** Loads what the phone has stored. A part that cannot be read starts from its default. */
export async function restoreAppState({
  sessionStore,
  preferenceStore,
  offline,
}: AppServices): Promise<void> {
  await Promise.allSettled([
    sessionStore.getState().restoreSession(),
    preferenceStore.getState().restorePreferences(),
    offline.restoreState(),
  ]);
}

function applyLanguage({
  i18n,
  device,
  sessionStore,
  preferenceStore,
}: AppServices): void {
  const language =
    preferenceStore.getState().preferences.language ??
    sessionStore.getState().session?.company.locale ??
    device
      .getLanguageCodes()
      .find(code => LOCALES.some(locale => locale === code)) ??
    'en';
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

/** Connects the stores to each other and to the phone's events. Returns a function that disconnects them. */
function connectServices(services: AppServices): () => void {
  const {
    device,
    queryClient,
    sessionStore,
    preferenceStore,
    connectivityStore,
    offline,
  } = services;
  applyLanguage(services);

  return combineCleanups([
    subscribeToAppState(state => focusManager.setFocused(state === 'active')),
    preferenceStore.subscribe(() => applyLanguage(services)),
    sessionStore.subscribe(({session}, previous) => {
      applyLanguage(services);
      if (
        previous.session &&
        getAccessKey(session) !== getAccessKey(previous.session)
      ) {
        void clearUserData(services);
      }
    }),
    device.connectivity.subscribe(isOnline => {
      if (isOnline && !connectivityStore.getState().isOnline) {
        void queryClient.invalidateQueries();
      }
      connectivityStore.setState({isOnline});
    }),
    offline.startSync(),
  ]);
}

/** Starts the services for the screens and for the background task, which can run alone or together. */
export interface AppLifecycle {
  /** Reads the storage once, because a later read could replace a newer session or queue. */
  restoreState: () => Promise<void>;
  /** Keeps the services connected until every caller has called the function that it received. */
  retainServices: () => () => void;
}

export function createAppLifecycle(services: AppServices): AppLifecycle {
  let restoration: Promise<void> | undefined;
  let disconnectServices: (() => void) | undefined;
  let referenceCount = 0;

  return {
    restoreState: () => (restoration ??= restoreAppState(services)),
    retainServices() {
      referenceCount++;
      if (referenceCount === 1) {
        disconnectServices = connectServices(services);
      }
      return () => {
        referenceCount--;
        if (referenceCount === 0) {
          disconnectServices?.();
        }
      };
    },
  };
}
