import dayjs from 'dayjs';

/** Each date parameter is a `YYYY-MM-DD` date or an ISO timestamp. Times show in the phone's time zone. */
export interface Formatters {
  /** A BCP 47 tag for other uses of `Intl`. */
  localeTag: string;
  formatNumber: (value: number) => string;
  formatWeight: (weightLb: number) => string;
  formatDistance: (distanceM: number) => string;
  formatTime: (timestamp: string) => string;
  /** Formats `HH:MM` as it is, without a change of time zone. */
  formatTimeOfDay: (time: string) => string;
  /** "Jan 7" */
  formatShortDate: (date: string) => string;
  /** "Thursday, January 7" */
  formatLongDate: (date: string) => string;
  /** "Jan 7, 11:51 AM" */
  formatDateTime: (timestamp: string) => string;
  formatDateParts: (
    date: string,
    options: Intl.DateTimeFormatOptions,
  ) => string;
}

function createFormatters(localeTag: string): Formatters {
  const numberFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 2,
  });

  const timeOfDayFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (date: string) => string {
    const dateFormat = new Intl.DateTimeFormat(localeTag, options);
    // dayjs reads a date without a time as local; `new Date` would read it as UTC.
    return date => dateFormat.format(dayjs(date).toDate());
  }

  return {
    localeTag,
    formatNumber: value => numberFormat.format(value),
    formatWeight: weightLb =>
      `${numberFormat.format(weightLb >= 100 ? Math.round(weightLb) : weightLb)}\u00a0lb`,
    formatDistance: distanceM =>
      distanceM < 1000
        ? `${Math.round(distanceM)}\u00a0m`
        : `${numberFormat.format(Math.round(distanceM / 100) / 10)}\u00a0km`,
    formatTime: createDateFormatter({hour: 'numeric', minute: '2-digit'}),
    formatTimeOfDay: time =>
      timeOfDayFormat.format(new Date(`2000-01-01T${time}:00Z`)),
    formatShortDate: createDateFormatter({month: 'short', day: 'numeric'}),
    formatLongDate: createDateFormatter({
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
    formatDateTime: createDateFormatter({
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
    formatDateParts: (date, options) => createDateFormatter(options)(date),
  };
}

// Creating an Intl formatter is slow on Hermes.
const formattersByLocaleTag = new Map<string, Formatters>();

/** Formats follow the user's language as it is written in the company's country. */
export function getFormatters(language: string, country?: string): Formatters {
  const localeTag = country ? `${language}-${country}` : language;
  const formatters =
    formattersByLocaleTag.get(localeTag) ?? createFormatters(localeTag);
  formattersByLocaleTag.set(localeTag, formatters);
  return formatters;
}
