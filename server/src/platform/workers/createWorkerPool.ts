import {createRecord, DomainError} from '@tramo/domain';
import {
  createWorkerQueue,
  type TaskOwner,
  type WorkerQueueSettings,
} from './createWorkerQueue.ts';
import preloadTask from './preloadTask.ts';
import {
  WORKER_QUEUE_NAMES,
  type WorkerData,
  type WorkerQueueName,
  type WorkerTask,
} from './workerTask.ts';

/** Runs parsing and rendering off the main thread, so that scans never wait for them. */
export interface WorkerPool {
  /** A request passes its context as `owner`. */
  runTask<Input, Output>(
    owner: TaskOwner,
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Output>;
  /** Loads the task's module into its queue's ready thread. */
  loadTask(task: WorkerTask<never, unknown>): Promise<void>;
  /** Returns the number of waiting tasks by queue name. */
  getQueueSizes(): Record<string, number>;
  stopWorkers(): Promise<void>;
}

const QUEUE_SETTINGS: Record<WorkerQueueName, WorkerQueueSettings> = {
  interactive: {
    threadCount: 2,
    readyThreadCount: 1,
    maxWaitingCount: 30,
    timeoutMs: 30_000,
    // Such a task ends sooner than a new thread starts.
    cancelsRunningTask: false,
  },
  bulk: {
    // The largest workbook takes half of the process's memory.
    threadCount: 1,
    readyThreadCount: 1,
    maxWaitingCount: 10,
    timeoutMs: 60_000,
    cancelsRunningTask: true,
  },
  planning: {
    // The largest travel matrix takes 100 MB.
    threadCount: 1,
    readyThreadCount: 0,
    maxWaitingCount: 4,
    timeoutMs: 30_000,
    cancelsRunningTask: true,
  },
};

export function createWorkerPool(workerData: WorkerData): WorkerPool {
  const queues = createRecord(WORKER_QUEUE_NAMES, name =>
    createWorkerQueue(name, QUEUE_SETTINGS[name], workerData),
  );

  return {
    async runTask<Input, Output>(
      owner: TaskOwner,
      {moduleUrl, queueName}: WorkerTask<Input, Output>,
      input: Input,
    ) {
      const response = await queues[queueName].enqueueRequest(
        {moduleUrl, input},
        owner,
      );
      if ('refusal' in response) {
        const {code, message, details} = response.refusal;
        throw new DomainError(code, message, details);
      }
      return response.output as Output;
    },
    async loadTask({moduleUrl, queueName}) {
      await queues[queueName].runRequest({
        moduleUrl: preloadTask.moduleUrl,
        input: moduleUrl,
      });
    },
    getQueueSizes: () =>
      createRecord(WORKER_QUEUE_NAMES, name =>
        queues[name].countWaitingRequests(),
      ),
    async stopWorkers() {
      await Promise.all(
        Object.values(queues).map(queue => queue.stopThreads()),
      );
    },
  };
}
