import {DomainError} from '@tramo/domain';
import type {WorkerRequest, WorkerResponse, WorkerTask} from './workerTask.ts';

export async function runWorkerRequest({
  moduleUrl,
  input,
}: WorkerRequest): Promise<WorkerResponse> {
  const {default: task} = (await import(moduleUrl)) as {
    default: WorkerTask<unknown, unknown>;
  };
  try {
    return {output: await task.implementation(input)};
  } catch (error) {
    if (error instanceof DomainError) {
      const {code, message, details} = error;
      return {refusal: {code, message, details}};
    }
    throw error;
  }
}
