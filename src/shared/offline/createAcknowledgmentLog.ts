import {notificationEndpoints, type DriverNotification} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {ApiClient} from '@/shared/api/createApiClient';
import type {KeyValueStorage} from '@/shared/device/storage';
import type {RouteCache} from './createRouteCache';

const STORAGE_KEY = 'acknowledged-notifications/1';

interface AcknowledgmentState {
  acknowledged: DriverNotification[];
}

/** The notifications that the driver has acknowledged on this phone. They mark their stops for the rest of the route. */
export interface AcknowledgmentLog {
  store: StoreApi<AcknowledgmentState>;
  restoreLog: () => Promise<void>;
  /** Takes effect on the phone at once, with or without a connection. */
  addAcknowledgments: (notifications: DriverNotification[]) => Promise<void>;
  /** Sends the acknowledgment of each notification that the server still lists. The next call repeats one that fails. */
  sendAcknowledgments: () => Promise<void>;
  clearLog: () => Promise<void>;
}

export function createAcknowledgmentLog(
  api: ApiClient,
  storage: KeyValueStorage,
  routeCache: RouteCache,
): AcknowledgmentLog {
  const store = createStore<AcknowledgmentState>(() => ({acknowledged: []}));

  function isListed({id}: DriverNotification): boolean {
    const {snapshot} = routeCache.store.getState();
    return snapshot?.notifications.some(listed => listed.id === id) ?? false;
  }

  function hasOpenRoute({routeId}: DriverNotification): boolean {
    const {snapshot} = routeCache.store.getState();
    return snapshot?.routes.some(route => route.id === routeId) ?? false;
  }

  async function sendAcknowledgments(): Promise<void> {
    const unconfirmed = store.getState().acknowledged.filter(isListed);
    await Promise.allSettled(
      unconfirmed.map(({id}) =>
        api.request(notificationEndpoints.acknowledge, {params: {id}}),
      ),
    );
  }

  return {
    store,
    sendAcknowledgments,
    async restoreLog() {
      const text = (await storage.getItem(STORAGE_KEY)) ?? '[]';
      store.setState({acknowledged: JSON.parse(text) as DriverNotification[]});
    },
    async addAcknowledgments(notifications) {
      const acknowledged = [
        ...store.getState().acknowledged,
        ...notifications,
      ].filter(
        notification => isListed(notification) || hasOpenRoute(notification),
      );
      store.setState({acknowledged});
      // Either one keeps the notifications from returning after a restart.
      await Promise.allSettled([
        storage.setItem(STORAGE_KEY, JSON.stringify(acknowledged)),
        sendAcknowledgments(),
      ]);
    },
    clearLog() {
      store.setState(store.getInitialState());
      return storage.removeItem(STORAGE_KEY);
    },
  };
}
