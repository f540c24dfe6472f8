import type {QueryClient} from '@tanstack/react-query';
import type {i18n} from 'i18next';
import {createContext, useContext} from 'react';
import type {ApiClient} from '@/shared/api/createApiClient';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {OfflineServices} from '@/shared/offline/createOfflineServices';
import type {ConnectivityStore} from '@/shared/store/connectivityStore';
import type {PreferenceStore} from '@/shared/store/preferenceStore';
import type {SessionStore} from '@/shared/store/sessionStore';
import type {ToastStore} from '@/shared/store/toastStore';

/** The long-lived objects of one running app. */
export interface AppServices {
  device: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  i18n: i18n;
  offline: OfflineServices;
  sessionStore: SessionStore;
  preferenceStore: PreferenceStore;
  connectivityStore: ConnectivityStore;
  toastStore: ToastStore;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useServices requires an AppServicesContext provider');
  }
  return services;
}

export function useDevice(): DeviceServices {
  return useServices().device;
}
