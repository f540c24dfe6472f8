import {createKeyedQueue} from '../createKeyedQueue.ts';

const commandQueue = createKeyedQueue('command', {
  // One command holds the company's lock, and one waits in the database to acquire it next.
  concurrency: 2,
  timeoutMs: 10_000,
});

/** Makes a busy company's commands wait here, where they hold no connection that another company needs. */
export function enqueueCommand<Result>(
  companyId: string,
  command: () => Promise<Result>,
): Promise<Result> {
  return commandQueue.enqueueOperation(companyId, command);
}
