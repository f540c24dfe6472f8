import {formatMoney, type Locale} from '@tramo/domain';
import {getLocaleTag} from '../../../platform/documents/pdfStyle.ts';
import {DOCUMENT_TEXT, type DocumentText} from './documentText.ts';

/** The words and the number formats of one document. */
export interface DocumentFormat {
  locale: Locale;
  localeTag: string;
  text: DocumentText;
  formatAmount: (amount: string) => string;
  formatQuantity: (quantity: number) => string;
  formatDay: (date: string) => string;
  formatDates: (firstDate: string, lastDate?: string) => string;
}

export function createDocumentFormat(
  locale: Locale,
  country: string,
  currency: string,
): DocumentFormat {
  const localeTag = getLocaleTag(locale, country);
  // `new Date` reads a date without a time as UTC.
  const dateOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  } as const;
  const dateFormat = new Intl.DateTimeFormat(localeTag, dateOptions);
  const dayFormat = new Intl.DateTimeFormat(localeTag, {
    ...dateOptions,
    weekday: 'short',
  });
  const quantityFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 4,
  });
  return {
    locale,
    localeTag,
    text: DOCUMENT_TEXT[locale],
    formatAmount: amount => formatMoney(amount, currency, localeTag),
    formatQuantity: quantity => quantityFormat.format(quantity),
    formatDay: date => dayFormat.format(new Date(date)),
    formatDates: (firstDate, lastDate = firstDate) =>
      dateFormat.formatRange(new Date(firstDate), new Date(lastDate)),
  };
}
