import {DomainError} from '@tramo/domain';
import {Piscina} from 'piscina';
import {createKeyedQueue} from '../createKeyedQueue.ts';
import type {
  WorkerData,
  WorkerQueueName,
  WorkerRequest,
  WorkerResponse,
} from './workerTask.ts';

/** Without a limit, V8 lets a task's garbage double the process's memory. The heap flags of `server:start` override these with the same sizes. */
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 512,
  // Three semi-spaces.
  maxYoungGenerationSizeMb: 12,
};

export interface WorkerQueueSettings {
  threadCount: number;
  /** The threads that are kept while idle. Starting one takes over a second. */
  readyThreadCount: number;
  /** Per company. */
  maxWaitingCount: number;
  /** Applies to each wait, and to the run. */
  timeoutMs: number;
  /** Whether a client that leaves stops its running task, which takes a new thread. A waiting task is always dropped. */
  cancelsRunningTask: boolean;
}

export interface TaskOwner {
  companyId: string;
  signal?: AbortSignal;
}

interface WorkerQueue {
  enqueueRequest(
    request: WorkerRequest,
    owner: TaskOwner,
  ): Promise<WorkerResponse>;
  /** Skips the queue. */
  runRequest(request: WorkerRequest): Promise<WorkerResponse>;
  countWaitingRequests(): number;
  stopThreads(): Promise<void>;
}

/** A company has one task at a time among those that run or wait for a thread, so companies take turns. */
export function createWorkerQueue(
  name: WorkerQueueName,
  {
    threadCount,
    readyThreadCount,
    maxWaitingCount,
    timeoutMs,
    cancelsRunningTask,
  }: WorkerQueueSettings,
  workerData: WorkerData,
): WorkerQueue {
  const companyQueue = createKeyedQueue(`${name} task`, {
    concurrency: 1,
    maxWaitingCount,
    timeoutMs,
  });
  // Tasks wait here and not in Piscina, so that a task's deadline starts with its run.
  const threadQueue = createKeyedQueue(`${name} thread`, {
    concurrency: threadCount,
    timeoutMs,
  });
  let piscina: Piscina<WorkerRequest, WorkerResponse> | undefined;

  /** A thread takes about 80 MB, so none starts before the queue's first task. */
  function getThreadPool(): Piscina<WorkerRequest, WorkerResponse> {
    piscina ??= new Piscina<WorkerRequest, WorkerResponse>({
      filename: new URL('worker.js', import.meta.url).href,
      execArgv: [],
      workerData,
      // By default an idle thread blocks, and would neither close its database connections nor see them fail.
      atomics: 'disabled',
      minThreads: readyThreadCount,
      maxThreads: threadCount,
      idleTimeout: 60_000,
      resourceLimits: RESOURCE_LIMITS,
    });
    return piscina;
  }

  async function runRequest(
    request: WorkerRequest,
    ownerSignal?: AbortSignal,
  ): Promise<WorkerResponse> {
    ownerSignal?.throwIfAborted();
    const deadline = AbortSignal.timeout(timeoutMs);
    const signal =
      ownerSignal && cancelsRunningTask
        ? AbortSignal.any([deadline, ownerSignal])
        : deadline;
    try {
      return await getThreadPool().run(request, {signal});
    } catch (error) {
      ownerSignal?.throwIfAborted();
      if (deadline.aborted) {
        throw new DomainError(
          'service_unavailable',
          `The ${name} task exceeded timeoutMs=${timeoutMs}`,
        );
      }
      if (
        (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ) {
        throw new DomainError(
          'request_too_large',
          `The ${name} task exceeded maxHeapMb=${RESOURCE_LIMITS.maxOldGenerationSizeMb}`,
        );
      }
      throw error;
    }
  }

  return {
    runRequest,
    enqueueRequest: (request, {companyId, signal}) =>
      companyQueue.enqueueOperation(companyId, () =>
        threadQueue.enqueueOperation(name, () => runRequest(request, signal)),
      ),
    countWaitingRequests: () =>
      companyQueue.countWaitingOperations() +
      threadQueue.countWaitingOperations(),
    async stopThreads() {
      await piscina?.destroy();
    },
  };
}
