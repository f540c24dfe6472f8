import {
  addDays,
  formatInUnit,
  formatMoney,
  getLocalDate,
  SYSTEM_UNITS,
  type Company,
  type Locale,
} from '@tramo/domain';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {PAGE_TEXT, type PageText} from './text/pageText.ts';

/** The words of one page, and its formats in the company's country, time zone and units. */
export interface PageFormat {
  locale: Locale;
  text: PageText;
  formatCount: (count: number) => string;
  formatAmount: (amount: string, currency: string | null) => string;
  formatWeight: (weightLb: number) => string;
  formatDates: (firstDate: string, lastDate?: string) => string;
  formatTime: (instant: Date) => string;
  formatTimeOfDay: (time: string) => string;
  formatTimestamp: (timestamp: string) => string;
}

export function createPageFormat(locale: Locale, company: Company): PageFormat {
  const {country, timeZone, today, unitSystem} = company;
  const text = PAGE_TEXT[locale];
  const localeTag = getLocaleTag(locale, country);
  // `new Date` reads a date without a time as UTC.
  const dateFormat = new Intl.DateTimeFormat(localeTag, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    timeStyle: 'short',
    timeZone,
  });
  const dayNames = {[today]: text.today, [addDays(today, -1)]: text.yesterday};

  return {
    locale,
    text,
    formatCount: count => count.toLocaleString(localeTag),
    formatAmount: (amount, currency) =>
      formatMoney(amount, currency ?? company.currency, localeTag),
    formatWeight: weightLb =>
      formatInUnit(weightLb, SYSTEM_UNITS[unitSystem].weightLb, localeTag),
    formatDates: (firstDate, lastDate = firstDate) =>
      dateFormat.formatRange(new Date(firstDate), new Date(lastDate)),
    formatTime: instant => timeFormat.format(instant),
    formatTimeOfDay: time =>
      new Date(`${today}T${time}Z`).toLocaleTimeString(localeTag, {
        timeStyle: 'short',
        timeZone: 'UTC',
      }),
    formatTimestamp(timestamp) {
      const instant = new Date(timestamp);
      const date = getLocalDate(instant, timeZone);
      return `${dayNames[date] ?? dateFormat.format(new Date(date))}, ${timeFormat.format(instant)}`;
    },
  };
}
