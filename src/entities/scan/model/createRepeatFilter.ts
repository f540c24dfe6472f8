const REPEAT_WINDOW_MS = 1500;

/** Returns a predicate that accepts a code once, until it has been out of the camera's view for a moment. */
export function createRepeatFilter(): (code: string) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return code => {
    const now = Date.now();
    const lastSeenTime = lastSeenTimes.get(code) ?? -Infinity;
    lastSeenTimes.set(code, now);
    return now - lastSeenTime > REPEAT_WINDOW_MS;
  };
}
