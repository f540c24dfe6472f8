import {hasPermission} from '@tramo/domain';
import type {i18n} from 'i18next';
import type {LocalAlerts} from '../device/push';
import {listNewAlerts} from '../notifications/listNewAlerts';
import type {SessionStore} from '../store/sessionStore';
import type {AcknowledgmentLog} from './createAcknowledgmentLog';
import type {ProofUploader} from './createProofUploader';
import type {RouteCache} from './createRouteCache';

interface RouteSyncOptions {
  alerts: LocalAlerts;
  i18n: i18n;
  sessionStore: SessionStore;
  routeCache: RouteCache;
  acknowledgmentLog: AcknowledgmentLog;
  uploader: ProofUploader;
}

/** Keeps a driver's routes and notifications current. It needs neither a screen nor a timer, which stops in the background. */
export interface RouteSync {
  /** Fetches the routes and notifications, shows the new ones' alerts and sends waiting acknowledgments. It does nothing for other roles. */
  syncRoutes: () => Promise<void>;
  /** Synchronizes once the running upload or synchronization has ended, however often it is called meanwhile. */
  requestSync: () => void;
  /** Lets the end of an upload resume a requested synchronization, until the returned function is called. */
  subscribeToUploads: () => () => void;
}

export function createRouteSync({
  alerts,
  i18n,
  sessionStore,
  routeCache,
  acknowledgmentLog,
  uploader,
}: RouteSyncOptions): RouteSync {
  let isRequested = false;
  let isRunning = false;

  async function syncRoutes(): Promise<void> {
    const user = sessionStore.getState().session?.user;
    if (!user || !hasPermission(user.role, 'recordProof')) {
      return;
    }
    const change = await routeCache.refreshSnapshot(user.id);
    const newAlerts = change ? listNewAlerts(i18n.t, change) : [];
    // Without its alert, a notification still shows in My Route.
    await Promise.allSettled(newAlerts.map(alert => alerts.showAlert(alert)));
    await acknowledgmentLog.sendAcknowledgments();
  }

  async function runRequestedSyncs(): Promise<void> {
    if (isRunning) {
      return;
    }
    isRunning = true;
    // The server announces each uploaded proof as a change. One request after the last upload covers them all.
    while (isRequested && !uploader.store.getState().isUploading) {
      isRequested = false;
      // The next connection requests it again.
      await syncRoutes().catch(() => undefined);
    }
    isRunning = false;
  }

  return {
    syncRoutes,
    requestSync() {
      isRequested = true;
      void runRequestedSyncs();
    },
    subscribeToUploads: () =>
      uploader.store.subscribe(() => void runRequestedSyncs()),
  };
}
