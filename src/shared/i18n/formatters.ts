import {
  convertToUnit,
  formatInUnit,
  MEASURE_UNITS,
  SYSTEM_UNITS,
  translateFailureReason,
  type Company,
  type Locale,
  type Measure,
  type UnitSystem,
} from '@tramo/domain';

export type Region = Pick<
  Company,
  'country' | 'timeZone' | 'unitSystem' | 'firstWeekday'
>;

const SIGNED_OUT_REGION: Region = {
  country: 'US',
  timeZone: 'UTC',
  unitSystem: 'imperial',
  firstWeekday: 1,
};

/** Each date parameter is a `YYYY-MM-DD` date or an ISO timestamp. Times show in the company's time zone. */
export interface Formatters {
  unitSystem: UnitSystem;
  firstWeekday: number;
  /** A BCP 47 tag for other uses of `Intl`. */
  localeTag: string;
  decimalSeparator: string;
  formatNumber: (value: number) => string;
  /** In the company's unit, and rounded for a list or a total. */
  formatWeight: (weightLb: number) => string;
  /** In the company's unit, with every decimal. */
  formatMeasure: (measure: Measure, storedValue: number) => string;
  formatDistance: (distanceM: number) => string;
  /** Never rounds to kilometers, for a limit and for a distance that is compared with one. */
  formatMeters: (distanceM: number) => string;
  /** Returns '' without a reason. */
  formatFailureReason: (reason: string | null) => string;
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

function createFormatters(
  language: Locale,
  {country, timeZone, unitSystem, firstWeekday}: Region,
): Formatters {
  const localeTag = `${language}-${country}`;
  const units = SYSTEM_UNITS[unitSystem];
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
    const timestampFormat = new Intl.DateTimeFormat(localeTag, {
      ...options,
      timeZone,
    });
    // `new Date` reads a date without a time as UTC.
    const dateFormat = new Intl.DateTimeFormat(localeTag, {
      ...options,
      timeZone: 'UTC',
    });
    return date =>
      (date.includes('T') ? timestampFormat : dateFormat).format(
        new Date(date),
      );
  }

  return {
    unitSystem,
    firstWeekday,
    localeTag,
    decimalSeparator: numberFormat.format(0.5).charAt(1),
    formatNumber: value => numberFormat.format(value),
    formatWeight(weightLb) {
      const weight = convertToUnit(weightLb, units.weightLb);
      const digits = numberFormat.format(
        weight >= 100 ? Math.round(weight) : weight,
      );
      return `${digits}\u00a0${MEASURE_UNITS[units.weightLb].symbol}`;
    },
    formatMeasure: (measure, storedValue) =>
      formatInUnit(storedValue, units[measure], localeTag),
    formatDistance: distanceM =>
      distanceM < 1000
        ? `${Math.round(distanceM)}\u00a0m`
        : `${numberFormat.format(Math.round(distanceM / 100) / 10)}\u00a0km`,
    formatFailureReason: reason =>
      translateFailureReason(reason ?? '', language),
    formatMeters: distanceM =>
      `${numberFormat.format(Math.round(distanceM))}\u00a0m`,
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
const formattersByKey = new Map<string, Formatters>();

/** Formats follow the user's language as it is written in the company's country. */
export function getFormatters(
  language: Locale,
  region = SIGNED_OUT_REGION,
): Formatters {
  const {country, timeZone, unitSystem, firstWeekday} = region;
  const key = [language, country, timeZone, unitSystem, firstWeekday].join();
  const formatters =
    formattersByKey.get(key) ?? createFormatters(language, region);
  formattersByKey.set(key, formatters);
  return formatters;
}
