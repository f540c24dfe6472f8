import {addEventListener} from '@react-native-community/netinfo';
import type {Connectivity} from '@/shared/device/system';

export const connectivity: Connectivity = {
  // isConnected is null while unknown, which must not show as offline.
  subscribe: listener =>
    addEventListener(state => listener(state.isConnected !== false)),
};
