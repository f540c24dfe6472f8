import {systemEndpoints, type Proof} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import {ApiError} from '@/shared/api/ApiError';
import type {ProofQueue} from './createProofQueue';
import {createProofSender, type ProofSenderOptions} from './createProofSender';
import type {QueueItem} from './queuedProof';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const JITTER_RATIO = 0.25;

interface ProofUploaderOptions extends ProofSenderOptions {
  queue: ProofQueue;
  /** Runs after the server confirms a proof and before its item leaves the queue. */
  onConfirmed: (proof: Proof) => Promise<void>;
}

interface UploaderState {
  isUploading: boolean;
  /** True from a pass that failed until one that succeeds. */
  isRetrying: boolean;
}

export interface ProofUploader {
  store: StoreApi<UploaderState>;
  /** Uploads now, and whenever an item becomes ready, until the returned function is called. */
  startUploading: () => () => void;
  /** Starts a pass without waiting for the retry timer. A running pass finishes first. */
  requestUpload: () => void;
  /** Starts a pass unless one is running, and resolves when it ends. */
  completePass: () => Promise<void>;
}

/** An undo follows its proof, and precedes the next proof of that stop. Other items may be sent out of order. */
function mustPrecede(first: QueueItem, second: QueueItem): boolean {
  if (first.sequenceNumber >= second.sequenceNumber) {
    return false;
  }
  return first.type === 'proof'
    ? first.fields.id === second.fields.id
    : first.fields.stopId === second.fields.stopId && !first.refusal;
}

export function createProofUploader({
  queue,
  onConfirmed,
  ...senderOptions
}: ProofUploaderOptions): ProofUploader {
  const {api, getUserId} = senderOptions;
  const sendProof = createProofSender(senderOptions);
  const store = createStore<UploaderState>(() => ({
    isUploading: false,
    isRetrying: false,
  }));
  let isStarted = false;
  let isPassRequested = false;
  let runningPasses = Promise.resolve();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function isReady({authorId, refusal}: QueueItem): boolean {
    return isStarted && authorId === getUserId() && !refusal;
  }

  function canSendItem(item: QueueItem): boolean {
    const {items} = queue.store.getState();
    return isReady(item) && !items.some(other => mustPrecede(other, item));
  }

  async function uploadItem(item: QueueItem): Promise<void> {
    const isUndone = queue.store
      .getState()
      .items.some(
        ({type, fields}) => type === 'undo' && fields.id === item.fields.id,
      );
    const result = await sendProof(item, isUndone);
    if ('refusal' in result) {
      await queue.replaceItem({...item, refusal: result.refusal});
      return;
    }
    await onConfirmed(result.proof);
    await queue.removeItem(item);
    retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  /** Distinguishes the failure of one item, which must not delay the others, from one that affects every item. */
  async function canContinueAfter(error: unknown): Promise<boolean> {
    if (error instanceof ApiError && error.status === 429) {
      return false;
    }
    return api.request(systemEndpoints.getHealth, {}).then(
      () => true,
      () => false,
    );
  }

  /** Tries each ready item once, oldest first. */
  async function runPass(): Promise<{needsRetry: boolean}> {
    let needsRetry = false;
    for (const item of queue.store.getState().items) {
      if (!canSendItem(item)) {
        continue;
      }
      try {
        await uploadItem(item);
      } catch (error) {
        needsRetry = true;
        if (!(await canContinueAfter(error))) {
          break;
        }
      }
    }
    return {needsRetry};
  }

  function scheduleRetry(): void {
    const jitterMs = retryDelayMs * JITTER_RATIO * Math.random();
    retryTimer = setTimeout(requestPass, retryDelayMs - jitterMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runRequestedPasses(): Promise<void> {
    clearTimeout(retryTimer);
    store.setState({isUploading: true});
    while (isPassRequested) {
      isPassRequested = false;
      const {needsRetry} = await runPass();
      store.setState({isRetrying: needsRetry});
    }
    if (isStarted && store.getState().isRetrying) {
      scheduleRetry();
    }
    store.setState({isUploading: false});
  }

  function requestPass(): void {
    isPassRequested = queue.store.getState().items.some(canSendItem);
    if (isPassRequested && !store.getState().isUploading) {
      runningPasses = runRequestedPasses();
    }
  }

  function requestUpload(): void {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    requestPass();
  }

  function completePass(): Promise<void> {
    if (!store.getState().isUploading) {
      requestUpload();
    }
    return runningPasses;
  }

  function startUploading(): () => void {
    isStarted = true;
    const unsubscribe = queue.store.subscribe(({items}, previous) => {
      if (
        items.filter(isReady).length > previous.items.filter(isReady).length
      ) {
        requestUpload();
      }
    });
    requestUpload();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return {store, startUploading, requestUpload, completePass};
}
