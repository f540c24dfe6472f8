import {getLocalDate} from '../common/dates.ts';

const HALF_DAY_MS = 12 * 60 * 60 * 1000;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the `HH:MM` time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format.format(instant);
}

function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  const instant = new Date(timeMs);
  return (
    Date.parse(
      `${getLocalDate(instant, timeZone)}T${getLocalTime(instant, timeZone)}:00Z`,
    ) - timeMs
  );
}

/** Converts `HH:MM` to seconds of the day. */
export function parseTimeOfDay(time: string): number {
  return 3600 * Number(time.slice(0, 2)) + 60 * Number(time.slice(3));
}

/** Converts between instants and the seconds of one local day, in which schedules are computed. */
export interface DayClock {
  getSeconds: (instant: Date | string) => number;
  getTimestamp: (seconds: number) => string;
}

/** Counts from 12 hours before noon, so that working hours are right on a day when the clocks change. */
export function createDayClock(date: string, timeZone: string): DayClock {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  const approximateNoonMs = utcNoonMs - getUtcOffsetMs(utcNoonMs, timeZone);
  const startMs =
    utcNoonMs - getUtcOffsetMs(approximateNoonMs, timeZone) - HALF_DAY_MS;
  return {
    getSeconds: instant =>
      Math.floor((new Date(instant).getTime() - startMs) / 1000),
    getTimestamp: seconds => new Date(startMs + 1000 * seconds).toISOString(),
  };
}
