import type {ApiClient} from '@/shared/api/createApiClient';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {ConnectivityStore} from '@/shared/store/connectivityStore';
import type {SessionStore} from '@/shared/store/sessionStore';
import {combineCleanups} from '../lib/combineCleanups';
import {subscribeToAppState} from '../lib/subscribeToAppState';
import {createDraftStorage, type DraftStorage} from './createDraftStorage';
import {createProofQueue, type ProofQueue} from './createProofQueue';
import {createProofUploader, type ProofUploader} from './createProofUploader';
import {createRouteCache, type RouteCache} from './createRouteCache';

/** What lets a driver work without a connection. */
export interface OfflineServices {
  proofQueue: ProofQueue;
  uploader: ProofUploader;
  routeCache: RouteCache;
  draftStorage: DraftStorage;
  /** Loads the stored state; the app shows no screen before it. */
  restoreState(): Promise<void>;
  /** Starts uploading in the background. Returns a function that stops it. */
  startSync(): () => void;
}

interface OfflineDependencies {
  api: ApiClient;
  device: DeviceServices;
  sessionStore: SessionStore;
  connectivityStore: ConnectivityStore;
}

export function createOfflineServices({
  api,
  device,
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
    onConfirmed: routeCache.recordProof,
  });

  async function restoreState(): Promise<void> {
    await Promise.allSettled([
      routeCache.restoreCache(),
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
        if (session?.user.id === previous.session?.user.id) {
          return;
        }
        if (previous.session) {
          void routeCache.clearCache();
        }
        uploader.requestUpload();
      }),
      uploader.startUploading(),
    ]);
  }

  return {
    proofQueue,
    uploader,
    routeCache,
    draftStorage,
    restoreState,
    startSync,
  };
}
