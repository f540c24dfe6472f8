import type {RequestContext} from '../platform/context.ts';
import {createKeyedQueue} from '../platform/createKeyedQueue.ts';

const importQueue = createKeyedQueue('import', {
  // One person can review a file while another's is parsed.
  concurrency: 2,
  maxWaitingCount: 30,
  timeoutMs: 60_000,
});

/** Bounds the memory of a company's requests that hold every row of a file. A waiting upload stays on disk. */
export function enqueueImportRequest<Result>(
  {companyId, signal}: RequestContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return importQueue.enqueueOperation(companyId, () => {
    signal.throwIfAborted();
    return operation();
  });
}
