import {hasPermission, type Permission} from '@tramo/domain';
import {useStore} from 'zustand';
import type {Preferences} from '@/shared/store/preferenceStore';
import type {ToastState} from '@/shared/store/toastStore';
import {useServices} from './AppServices';

export function usePermission(permission: Permission): boolean {
  return useStore(
    useServices().sessionStore,
    ({session}) =>
      session !== null && hasPermission(session.user.role, permission),
  );
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const {preferenceStore} = useServices();
  const value = useStore(preferenceStore, state => state.preferences[key]);
  return [
    value,
    nextValue =>
      preferenceStore.getState().updatePreferences({[key]: nextValue}),
  ];
}

export function useIsOnline(): boolean {
  return useStore(useServices().connectivityStore, state => state.isOnline);
}

export function useToast(): ToastState['showToast'] {
  return useStore(useServices().toastStore, state => state.showToast);
}
