import {DomainError} from '@tramo/domain';
import {isDatabaseUnavailable} from '../db/isDatabaseUnavailable.ts';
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
    // Any other error loses its `code` between threads.
    if (isDatabaseUnavailable(error as Error)) {
      return {
        refusal: {
          code: 'service_unavailable',
          message: 'The database is unreachable or busy; retry the request',
          details: {},
        },
      };
    }
    throw error;
  }
}
