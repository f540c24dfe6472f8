import {useStore} from 'zustand';
import {useQueuedProofs} from '@/entities/assigned-route/model/useQueuedProofs';
import type {QueueItem} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';

interface Uploads {
  /** Those that need attention come first. */
  items: QueueItem[];
  waitingCount: number;
  unreadableCount: number;
  /** The proofs that other users of this phone left waiting. */
  otherUserCount: number;
  isUploading: boolean;
  requestUpload: () => void;
}

export function useUploads(): Uploads {
  const {proofQueue, uploader} = useServices().offline;
  const {items: allItems, unreadableCount} = useStore(proofQueue.store);
  const {isUploading} = useStore(uploader.store);
  const items = useQueuedProofs();
  const waitingItems = items.filter(item => !item.refusal);

  return {
    items: [...items.filter(item => item.refusal), ...waitingItems],
    waitingCount: waitingItems.length,
    unreadableCount,
    otherUserCount: allItems.length - items.length,
    isUploading,
    requestUpload: uploader.requestUpload,
  };
}
