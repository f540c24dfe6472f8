const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', {timeZone});
  formatsByTimeZone.set(timeZone, format);
  return format.format(instant);
}
