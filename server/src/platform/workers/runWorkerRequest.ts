import {DomainError} from '@tramo/domain';
import type {WorkerRequest, WorkerResponse} from './workerTask.ts';

export async function runWorkerRequest({
  moduleUrl,
  exportName,
  input,
}: WorkerRequest): Promise<WorkerResponse> {
  const taskModule = (await import(moduleUrl)) as Record<
    string,
    (input: unknown) => unknown
  >;
  const implementation = taskModule[exportName];
  if (!implementation) {
    throw new Error(`moduleUrl=${moduleUrl} has no exportName=${exportName}`);
  }

  try {
    return {output: await implementation(input)};
  } catch (error) {
    if (error instanceof DomainError) {
      return {
        refusal: {
          code: error.code,
          message: error.message,
          details: error.details,
        },
      };
    }
    throw error;
  }
}
