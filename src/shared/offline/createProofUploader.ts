import {ApiError, isTransientError} from '@/shared/api/ApiError';
import {isSessionRejected} from '@/shared/api/createApiClient';
import {createSerialQueue} from '@/shared/lib/createSerialQueue';
import type {ProofQueue} from './createProofQueue';
import type {QueuedProof} from './queuedProof';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

interface ProofUploaderOptions {
  queue: ProofQueue;
  getUserId: () => string | undefined;
  uploadItem: (item: QueuedProof) => Promise<void>;
}

export interface ProofUploader {
  /** Uploads the signed-in user's items, after any pass that is still running. */
  requestUpload: () => void;
  stopUploading: () => void;
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    !isSessionRejected(error)
  );
}

export function createProofUploader({
  queue,
  getUserId,
  uploadItem,
}: ProofUploaderOptions): ProofUploader {
  const enqueuePass = createSerialQueue();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function processItem(item: QueuedProof): Promise<void> {
    try {
      await uploadItem(item);
      await queue.removeItem(item);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await queue.saveItem({
        ...item,
        refusal: {code: error.code, details: error.details},
      });
    }
  }

  async function runPass(): Promise<void> {
    clearTimeout(retryTimer);
    for (const item of queue.store.getState().items) {
      if (!isStopped && item.authorId === getUserId() && !item.refusal) {
        await processItem(item);
      }
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimer = setTimeout(requestUpload, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestUpload(): void {
    enqueuePass(runPass).catch(scheduleRetry);
  }

  function stopUploading(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {requestUpload, stopUploading};
}
