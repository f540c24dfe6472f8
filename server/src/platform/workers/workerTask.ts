import type {DomainError} from '@tramo/domain';

/** `interactive` is for a short task that someone stands waiting for, such as a label. `bulk` is for imports and exports. */
export type WorkerQueueName = 'interactive' | 'bulk' | 'planning';

/** A function that runs on a worker thread. Its input and output must survive `structuredClone`. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  queueName: WorkerQueueName;
  implementation: (input: Input) => Output | Promise<Output>;
}

/** A task is the default export of its module, whose `import.meta.url` is `moduleUrl`. */
export function defineWorkerTask<Input, Output>(
  moduleUrl: string,
  implementation: (input: Input) => Output | Promise<Output>,
  queueName: WorkerQueueName = 'bulk',
): WorkerTask<Input, Output> {
  return {moduleUrl, queueName, implementation};
}

export interface WorkerRequest {
  moduleUrl: string;
  input: unknown;
}

/** A thrown `DomainError` would lose its class between threads, so it travels as data. */
export type WorkerResponse =
  | {output: unknown}
  | {refusal: Pick<DomainError, 'code' | 'message' | 'details'>};
