import {memoize} from './memoize.ts';

const getDateFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('sv-SE', {timeZone}),
);

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getDateFormat(timeZone).format(instant);
}
