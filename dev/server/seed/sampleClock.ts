import {getLocalDate} from '@tramo/domain';
import type {LocalServer} from '../startLocalServer.ts';

export const SAMPLE_TIME_ZONE = 'America/Puerto_Rico';

const UTC_OFFSET = '-04:00';
const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const SAMPLE_END_MINUTE = 11 * 60;

/** Moves the server's clock through the sample's history. */
export interface SampleClock {
  /** `time` is local `HH:MM`. */
  setLocalTime: (time: string, daysAgo?: number) => void;
  advanceMinutes: (minuteCount: number) => void;
  getTime: () => Date;
  getDate: () => string;
}

export function createSampleClock({setTime}: LocalServer): SampleClock {
  const startOfToday = Date.parse(
    `${getLocalDate(new Date(), SAMPLE_TIME_ZONE)}T00:00${UTC_OFFSET}`,
  );
  // The morning ends now: before 11:00 it is compressed, and afterwards it is delayed.
  const currentMinute = (Date.now() - startOfToday) / MINUTE_MS;
  const todayScale = Math.min(1, currentMinute / SAMPLE_END_MINUTE);
  const delayMinutes = Math.max(0, currentMinute - SAMPLE_END_MINUTE);
  let minute = 0;

  function getTime(): Date {
    const realMinute = minute > 0 ? minute * todayScale + delayMinutes : minute;
    return new Date(startOfToday + realMinute * MINUTE_MS);
  }

  function setMinute(nextMinute: number): void {
    minute = nextMinute;
    setTime(getTime());
  }

  return {
    setLocalTime(time, daysAgo = 0) {
      const [hours = 0, minutes = 0] = time.split(':').map(Number);
      setMinute(hours * 60 + minutes - daysAgo * MINUTES_PER_DAY);
    },
    advanceMinutes: minuteCount => setMinute(minute + minuteCount),
    getTime,
    getDate: () => getLocalDate(getTime(), SAMPLE_TIME_ZONE),
  };
}
