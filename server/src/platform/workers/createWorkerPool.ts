import {DomainError} from '@tramo/domain';
import {Piscina} from 'piscina';
import type {WorkerRequest, WorkerResponse, WorkerTask} from './workerTask.ts';

/** Runs parsing and rendering off the main thread, so that scans never wait for them. */
export interface WorkerPool {
  runTask<Input, Output>(
    task: WorkerTask<Input, Output>,
    input: Input,
  ): Promise<Output>;
  /** Returns the number of waiting tasks by queue name. */
  getQueueSizes(): Record<string, number>;
  stopWorkers(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  const piscina = new Piscina<WorkerRequest, WorkerResponse>({
    filename: new URL('worker.js', import.meta.url).href,
    execArgv: [],
    // Starting a worker takes over a second, so one stays ready.
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
    // Without a limit, V8 lets the unreachable objects of a few large workbooks double the process's memory.
    resourceLimits: {maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 8},
  });

  return {
    async runTask<Input, Output>(
      {moduleUrl}: WorkerTask<Input, Output>,
      input: Input,
    ) {
      const response = await piscina.run({moduleUrl, input});
      if ('refusal' in response) {
        const {code, message, details} = response.refusal;
        throw new DomainError(code, message, details);
      }
      return response.output as Output;
    },
    getQueueSizes: () => ({shared: piscina.queueSize}),
    stopWorkers: () => piscina.destroy(),
  };
}
