import {createStore, type StoreApi} from 'zustand';

export type ConnectivityStore = StoreApi<{isOnline: boolean}>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<{isOnline: boolean}>(() => ({isOnline: true}));
}
