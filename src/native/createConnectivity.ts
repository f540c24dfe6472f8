import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Connectivity} from '@/shared/device/system';

export function createConnectivity(): Connectivity {
  // By default, iOS polls a Google host to compute isInternetReachable, which the app does not read.
  configure({reachabilityShouldRun: () => false});

  return {
    // isConnected is null while unknown, which must not show as offline.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
