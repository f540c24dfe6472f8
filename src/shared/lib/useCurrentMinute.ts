import {useSyncExternalStore} from 'react';

export const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

function getMinuteEndMs(): number {
  return Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the end of the current minute in epoch milliseconds, and renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteEndMs);
}
