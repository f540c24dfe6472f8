export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Later than every timestamp of the release fixture. */
const START_TIME_MS = Date.parse('2026-03-11T11:05-04:00');

/** The test servers' clock. It starts on a fixed morning, so that no run crosses a company's midnight. */
export const testClock = {
  now: () => new Date(START_TIME_MS + performance.now()),
};
