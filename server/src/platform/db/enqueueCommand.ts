import {DomainError} from '@tramo/domain';
import pLimit, {type LimitFunction} from 'p-limit';

/** One command holds the company's lock, and one waits in the database to acquire it next. */
const CONNECTIONS_PER_COMPANY = 2;
const QUEUE_TIMEOUT_MS = 10_000;

const queuesByCompanyId = new Map<string, LimitFunction>();

/** Makes a busy company's commands wait here, where they hold no connection that another company needs. */
export function enqueueCommand<Result>(
  companyId: string,
  command: () => Promise<Result>,
): Promise<Result> {
  const queue =
    queuesByCompanyId.get(companyId) ?? pLimit(CONNECTIONS_PER_COMPANY);
  queuesByCompanyId.set(companyId, queue);

  const deadline = performance.now() + QUEUE_TIMEOUT_MS;
  return queue(() => {
    if (performance.now() > deadline) {
      throw new DomainError(
        'service_unavailable',
        `The company's earlier commands exceeded timeoutMs=${QUEUE_TIMEOUT_MS}; retry the request`,
      );
    }
    return command();
  });
}
