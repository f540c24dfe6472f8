import type {DomainError} from '@tramo/domain';

/** A function that runs on a worker thread. Its input and output must survive `structuredClone`. */
export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  implementation: (input: Input) => Output | Promise<Output>;
}

/** Pass the `import.meta.url` of the module that exports `implementation` under its own name. */
export function defineWorkerTask<Input, Output>(
  moduleUrl: string,
  implementation: (input: Input) => Output | Promise<Output>,
): WorkerTask<Input, Output> {
  return {moduleUrl, implementation};
}

export interface WorkerRequest {
  moduleUrl: string;
  exportName: string;
  input: unknown;
}

/** A thrown `DomainError` would lose its class between threads, so it travels as data. */
export type WorkerResponse =
  | {output: unknown}
  | {refusal: Pick<DomainError, 'code' | 'message' | 'details'>};
