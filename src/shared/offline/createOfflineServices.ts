import type {Proof} from '@tramo/domain';
import type {i18n} from 'i18next';
import type {ApiClient} from '@/shared/api/createApiClient';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {ConnectivityStore} from '@/shared/store/connectivityStore';
import {getAccessKey} from '@/shared/store/getAccessKey';
import type {SessionStore} from '@/shared/store/sessionStore';
import {combineCleanups} from '../lib/combineCleanups';
import {subscribeToAppState} from '../lib/subscribeToAppState';
import {
  createAcknowledgmentLog,
  type AcknowledgmentLog,
} from './createAcknowledgmentLog';
import {createDraftStorage, type DraftStorage} from './createDraftStorage';
import {createProofQueue, type ProofQueue} from './createProofQueue';
import {createProofUploader, type ProofUploader} from './createProofUploader';
import {createRouteCache, type RouteCache} from './createRouteCache';
import {createRouteSync, type RouteSync} from './createRouteSync';

/** What lets a driver work without a connection. */
export interface OfflineServices {
  proofQueue: ProofQueue;
  uploader: ProofUploader;
  routeCache: RouteCache;
  routeSync: RouteSync;
  acknowledgmentLog: AcknowledgmentLog;
  draftStorage: DraftStorage;
  /** Loads the stored state; the app shows no screen before it. */
  restoreState(): Promise<void>;
  /** Starts uploading in the background. Returns a function that stops it. */
  startSync(): () => void;
}

interface OfflineDependencies {
  api: ApiClient;
  device: DeviceServices;
  i18n: i18n;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
}

export function createOfflineServices({
  api,
  device,
  i18n,
  sessionStore,
  connectivityStore,
}: OfflineDependencies): OfflineServices {
  const proofQueue = createProofQueue(device);
  const routeCache = createRouteCache(api, device.storage);
  const draftStorage = createDraftStorage(device);
  const uploader = createProofUploader({
    api,
    files: device.files,
    queue: proofQueue,
    getUserId: () => sessionStore.getState().session?.user.id,
    onConfirmed: handleConfirmedProof,
  });
  const acknowledgmentLog = createAcknowledgmentLog(
    api,
    device.storage,
    routeCache,
  );
  const routeSync = createRouteSync({
    alerts: device.alerts,
    i18n,
    sessionStore,
    routeCache,
    acknowledgmentLog,
    uploader,
  });

  async function handleConfirmedProof(proof: Proof): Promise<void> {
    await routeCache.recordProof(proof);
    if (proof.status !== 'applied') {
      routeSync.requestSync();
    }
  }

  async function restoreState(): Promise<void> {
    await Promise.allSettled([
      routeCache.restoreCache(),
      acknowledgmentLog.restoreLog(),
      draftStorage.restoreDraft(),
    ]);
    // Restored items start to upload at once, and each upload writes to the route cache.
    await proofQueue.restoreItems();
  }

  function startSync(): () => void {
    return combineCleanups([
      subscribeToAppState(state => {
        if (state === 'active') {
          uploader.requestUpload();
        }
      }),
      connectivityStore.subscribe(({isOnline}) => {
        if (isOnline) {
          uploader.requestUpload();
        }
      }),
      sessionStore.subscribe(({session}, previous) => {
        if (getAccessKey(session) === getAccessKey(previous.session)) {
          return;
        }
        if (previous.session) {
          void Promise.allSettled([
            routeCache.clearCache(),
            acknowledgmentLog.clearLog(),
          ]);
        }
        uploader.requestUpload();
      }),
      uploader.startUploading(),
      routeSync.subscribeToUploads(),
    ]);
  }

  return {
    proofQueue,
    uploader,
    routeCache,
    routeSync,
    acknowledgmentLog,
    draftStorage,
    restoreState,
    startSync,
  };
}
