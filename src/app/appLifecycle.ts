import {focusManager} from '@tanstack/react-query';
import {LOCALES} from '@tramo/domain';
import {combineCleanups} from '@/shared/lib/combineCleanups';
import {subscribeToAppState} from '@/shared/lib/subscribeToAppState';
import {startLiveUpdates} from '@/shared/live/startLiveUpdates';
import type {AppServices} from '@/shared/services/AppServices';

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
export function connectServices(services: AppServices): () => void {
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
      if (previous.session && !session) {
        queryClient.clear();
      }
    }),
    device.connectivity.subscribe(isOnline => {
      if (isOnline && !connectivityStore.getState().isOnline) {
        void queryClient.invalidateQueries();
      }
      connectivityStore.setState({isOnline});
    }),
    offline.startSync(),
    startLiveUpdates(services),
  ]);
}
