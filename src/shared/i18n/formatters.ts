import {
  convertToUnit,
  formatInUnit,
  formatMoney,
  MEASURE_UNITS,
  SYSTEM_UNITS,
  translateFailureReason,
  type Company,
  type Locale,
  type Measure,
  type UnitSystem,
} from '@tramo/domain';
import {createRangeFormatter} from '../lib/createRangeFormatter';

export type Region = Pick<
  Company,
  'country' | 'timeZone' | 'currency' | 'unitSystem' | 'firstWeekday'
>;

const SIGNED_OUT_REGION: Region = {
  country: 'US',
  timeZone: 'UTC',
  currency: 'USD',
  unitSystem: 'imperial',
  firstWeekday: 1,
};

const TIME_PARTS = {hour: 'numeric', minute: '2-digit'} as const;
const SHORT_DATE_PARTS = {month: 'short', day: 'numeric'} as const;

/** Each date parameter is a `YYYY-MM-DD` date or an ISO timestamp. Times show in the company's time zone. */
export interface Formatters {
  unitSystem: UnitSystem;
  firstWeekday: number;
  /** A BCP 47 tag for other uses of `Intl`. */
  localeTag: string;
  decimalSeparator: string;
  formatNumber: (value: number) => string;
  /** An amount that is not saved yet has no `currency`, and shows in the company's. */
  formatAmount: (amount: string, currency?: string | null) => string;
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
  /** "Jan 7, 2027" */
  formatDate: (date: string) => string;
  /** "Jan 7" */
  formatShortDate: (date: string) => string;
  /** "Thursday, January 7" */
  formatLongDate: (date: string) => string;
  /** Capitalized in every language. */
  formatWeekday: (date: string) => string;
  /** "Dec 28, 2026 – Jan 3, 2027" */
  formatPeriod: (firstDate: string, lastDate: string) => string;
  /** "Dec 28 – Jan 3" */
  formatShortPeriod: (firstDate: string, lastDate: string) => string;
  /** "Jan 7, 11:51 AM" */
  formatDateTime: (timestamp: string) => string;
  formatDateParts: (
    date: string,
    options: Intl.DateTimeFormatOptions,
  ) => string;
}

function createFormatters(
  language: Locale,
  {country, timeZone, currency, unitSystem, firstWeekday}: Region,
): Formatters {
  const localeTag = `${language}-${country}`;
  const units = SYSTEM_UNITS[unitSystem];
  const numberFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 2,
  });

  // Creating an Intl formatter is slow on Hermes.
  const dateFormatsByKey = new Map<string, Intl.DateTimeFormat>();

  function formatDateParts(
    date: string,
    parts: Intl.DateTimeFormatOptions,
  ): string {
    // `new Date` reads a date without a time as UTC.
    const options = {timeZone: date.includes('T') ? timeZone : 'UTC', ...parts};
    const key = JSON.stringify(options);
    const dateFormat =
      dateFormatsByKey.get(key) ?? new Intl.DateTimeFormat(localeTag, options);
    dateFormatsByKey.set(key, dateFormat);
    return dateFormat.format(new Date(date));
  }

  function formatDate(date: string): string {
    return formatDateParts(date, {...SHORT_DATE_PARTS, year: 'numeric'});
  }

  function formatShortDate(date: string): string {
    return formatDateParts(date, SHORT_DATE_PARTS);
  }

  return {
    unitSystem,
    firstWeekday,
    localeTag,
    decimalSeparator: numberFormat.format(0.5).charAt(1),
    formatNumber: value => numberFormat.format(value),
    formatAmount: (amount, amountCurrency) =>
      formatMoney(amount, amountCurrency ?? currency, localeTag),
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
    formatTime: timestamp => formatDateParts(timestamp, TIME_PARTS),
    formatTimeOfDay: time =>
      formatDateParts(`2000-01-01T${time}:00Z`, {
        ...TIME_PARTS,
        timeZone: 'UTC',
      }),
    formatDate,
    formatShortDate,
    formatLongDate: date =>
      formatDateParts(date, {weekday: 'long', month: 'long', day: 'numeric'}),
    formatWeekday: date =>
      formatDateParts(date, {weekday: 'long'}).replace(/^./, letter =>
        letter.toUpperCase(),
      ),
    formatPeriod: createRangeFormatter(formatDate),
    formatShortPeriod: createRangeFormatter(formatShortDate),
    formatDateTime: timestamp =>
      formatDateParts(timestamp, {...SHORT_DATE_PARTS, ...TIME_PARTS}),
    formatDateParts,
  };
}

const formattersByKey = new Map<string, Formatters>();

/** Formats follow the user's language as it is written in the company's country. */
export function getFormatters(
  language: Locale,
  region = SIGNED_OUT_REGION,
): Formatters {
  const {country, timeZone, currency, unitSystem, firstWeekday} = region;
  const key = [
    language,
    country,
    timeZone,
    currency,
    unitSystem,
    firstWeekday,
  ].join();
  const formatters =
    formattersByKey.get(key) ?? createFormatters(language, region);
  formattersByKey.set(key, formatters);
  return formatters;
}
