import {AppState} from 'react-native';
import type {AppServices} from '@/shared/services/AppServices';
import {createProofQueue, type ProofQueue} from './createProofQueue';
import {createProofUploader} from './createProofUploader';
import {uploadProof} from './uploadProof';

/** What lets a driver work without a connection. */
export interface OfflineServices {
  proofQueue: ProofQueue;
  /** Loads the stored state; the app shows no screen before it. */
  restoreState(): Promise<void>;
  /** Starts uploading in the background. Returns a function that stops it. */
  startSync(): () => void;
}

type OfflineDependencies = Pick<
  AppServices,
  'api' | 'device' | 'queryClient' | 'sessionStore' | 'connectivityStore'
>;

export function createOfflineServices({
  api,
  device,
  queryClient,
  sessionStore,
  connectivityStore,
}: OfflineDependencies): OfflineServices {
  const proofQueue = createProofQueue(device);

  return {
    proofQueue,
    restoreState: () => proofQueue.restoreItems(),
    startSync() {
      const {requestUpload, stopUploading} = createProofUploader({
        queue: proofQueue,
        getUserId: () => sessionStore.getState().session?.user.id,
        async uploadItem(item) {
          await uploadProof(api, device.files, item);
          // The route must show the stop as finished before its item leaves the queue.
          await queryClient.invalidateQueries();
        },
      });
      const appStateSubscription = AppState.addEventListener(
        'change',
        requestUpload,
      );
      const cleanups = [
        proofQueue.store.subscribe(requestUpload),
        sessionStore.subscribe(requestUpload),
        connectivityStore.subscribe(requestUpload),
        () => appStateSubscription.remove(),
        stopUploading,
      ];
      requestUpload();
      return () => cleanups.forEach(runCleanup => runCleanup());
    },
  };
}
