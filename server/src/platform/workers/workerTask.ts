import type {DomainError} from '@tramo/domain';

/** `interactive` is for a short task that someone stands waiting for, such as a label. `bulk` is for imports and exports. */
export const WORKER_QUEUE_NAMES = ['interactive', 'bulk', 'planning'] as const;
export type WorkerQueueName = (typeof WORKER_QUEUE_NAMES)[number];

/** A function that runs on a worker thread. Its input and output must survive `structuredClone`. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  queueName: WorkerQueueName;
  loadImplementation: () => Promise<(input: Input) => Output | Promise<Output>>;
}

/**
 * A task is the default export of its module, whose `import.meta.url` is `moduleUrl`.
 * Only a worker calls `loadImplementation`, so the main thread never loads the task's libraries.
 */
export function defineWorkerTask<Input, Output>(
  moduleUrl: string,
  loadImplementation: WorkerTask<Input, Output>['loadImplementation'],
  queueName: WorkerQueueName = 'bulk',
): WorkerTask<Input, Output> {
  return {moduleUrl, queueName, loadImplementation};
}

/** What every thread receives when it starts. */
export interface WorkerData {
  databaseUrl: string;
}

export interface WorkerRequest {
  moduleUrl: string;
  input: unknown;
}

/** A thrown `DomainError` would lose its class between threads, so it travels as data. */
export type WorkerResponse =
  | {output: unknown}
  | {refusal: Pick<DomainError, 'code' | 'message' | 'details'>};

export async function loadTaskImplementation(
  moduleUrl: string,
): Promise<(input: unknown) => unknown> {
  const {default: task} = (await import(moduleUrl)) as {
    default: WorkerTask<unknown, unknown>;
  };
  return task.loadImplementation();
}
