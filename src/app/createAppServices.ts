import type {QueryClient} from '@tanstack/react-query';
import {createApiClient} from '@/shared/api/createApiClient';
import {createQueryClient} from '@/shared/api/createQueryClient';
import {createTransport} from '@/shared/api/createTransport';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {createI18n} from '@/shared/i18n/createI18n';
import {createOfflineServices} from '@/shared/offline/createOfflineServices';
import type {AppServices} from '@/shared/services/AppServices';
import {createConnectivityStore} from '@/shared/store/connectivityStore';
import {createPreferenceStore} from '@/shared/store/preferenceStore';
import {createSessionStore} from '@/shared/store/sessionStore';
import {createToastStore} from '@/shared/store/toastStore';

export interface AppOptions {
  apiUrl: string;
  device: DeviceServices;
  queryClient?: QueryClient;
}

/** Builds the services without starting any work. */
export function createAppServices({
  apiUrl,
  device,
  queryClient = createQueryClient(),
}: AppOptions): AppServices {
  const sessionStore = createSessionStore(device.tokenStorage);
  const connectivityStore = createConnectivityStore();
  const api = createApiClient(createTransport(apiUrl, device), sessionStore);
  const i18n = createI18n('en', () => sessionStore.getState().session?.company);

  return {
    device,
    api,
    queryClient,
    sessionStore,
    connectivityStore,
    preferenceStore: createPreferenceStore(device.storage),
    toastStore: createToastStore(),
    i18n,
    offline: createOfflineServices({
      api,
      device,
      i18n,
      sessionStore,
      connectivityStore,
    }),
  };
}
