import {assertBelowLimit} from '@tramo/domain';

const MINUTE_MS = 60_000;

/** Counts the requests of each caller in this process. A caller is a user, an API key or, before sign-in, a client address. */
export interface RequestLimiter {
  /** Runs `handleRequest`, or rejects with 429 when the caller has reached a limit. */
  admitRequest(
    callerId: string,
    handleRequest: () => Promise<void>,
  ): Promise<void>;
}

function addToCount(
  counts: Map<string, number>,
  key: string,
  change: number,
): void {
  const count = (counts.get(key) ?? 0) + change;
  if (count === 0) {
    counts.delete(key);
  } else {
    counts.set(key, count);
  }
}

export function createRequestLimiter(): RequestLimiter {
  const concurrentCounts = new Map<string, number>();
  const minuteCounts = new Map<string, number>();
  let minuteStartMs = performance.now();

  return {
    async admitRequest(callerId, handleRequest) {
      if (performance.now() - minuteStartMs >= MINUTE_MS) {
        minuteStartMs = performance.now();
        minuteCounts.clear();
      }
      assertBelowLimit('requestsPerMinute', minuteCounts.get(callerId) ?? 0);
      assertBelowLimit(
        'concurrentRequests',
        concurrentCounts.get(callerId) ?? 0,
      );

      addToCount(minuteCounts, callerId, 1);
      addToCount(concurrentCounts, callerId, 1);
      try {
        await handleRequest();
      } finally {
        addToCount(concurrentCounts, callerId, -1);
      }
    },
  };
}
