import {DomainError, sumBy} from '@tramo/domain';
import pLimit, {type LimitFunction} from 'p-limit';

interface QueueLimits {
  concurrency: number;
  /** One more operation gets 429. */
  maxWaitingCount?: number;
  /** An operation that waits this long gets 503, and never runs. */
  timeoutMs: number;
}

/** A separate FIFO queue for each key, such as a company's id. */
interface KeyedQueue {
  enqueueOperation<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
  countWaitingOperations(): number;
}

export function createKeyedQueue(
  name: string,
  {concurrency, maxWaitingCount = Infinity, timeoutMs}: QueueLimits,
): KeyedQueue {
  const queuesByKey = new Map<string, LimitFunction>();

  return {
    async enqueueOperation(key, operation) {
      const queue = queuesByKey.get(key) ?? pLimit(concurrency);
      queuesByKey.set(key, queue);
      if (queue.pendingCount >= maxWaitingCount) {
        throw new DomainError(
          'too_many_requests',
          `The ${name} queue has reached maxWaitingCount=${maxWaitingCount}`,
          {limit: maxWaitingCount},
        );
      }

      return new Promise((resolve, reject) => {
        let hasTimedOut = false;
        const timer = setTimeout(() => {
          hasTimedOut = true;
          reject(
            new DomainError(
              'service_unavailable',
              `The wait in the ${name} queue exceeded timeoutMs=${timeoutMs}; retry the request`,
            ),
          );
        }, timeoutMs);
        queue(async () => {
          clearTimeout(timer);
          if (!hasTimedOut) {
            resolve(await operation());
          }
        }).catch(reject);
      });
    },
    countWaitingOperations: () =>
      sumBy([...queuesByKey.values()], queue => queue.pendingCount),
  };
}
