import {DomainError} from '@tramo/domain';
import {
  loadTaskImplementation,
  type WorkerRequest,
  type WorkerResponse,
} from './workerTask.ts';

export async function runWorkerRequest({
  moduleUrl,
  input,
}: WorkerRequest): Promise<WorkerResponse> {
  const runImplementation = await loadTaskImplementation(moduleUrl);
  try {
    return {output: await runImplementation(input)};
  } catch (error) {
    if (error instanceof DomainError) {
      const {code, message, details} = error;
      return {refusal: {code, message, details}};
    }
    throw error;
  }
}
