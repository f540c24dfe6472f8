import {
  formatMoney,
  getNetPayment,
  PAYMENT_METHOD_TEXT,
  type CollectionTotal,
  type Locale,
  type SettlementCollection,
} from '@tramo/domain';
import type {Content} from 'pdfmake/interfaces.js';
import type {Worksheet} from '../../../platform/documents/worksheet.ts';
import {CASH_TEXT} from '../../cash/cashText.ts';
import type {DocumentFormat} from './createDocumentFormat.ts';
import {DOCUMENT_TEXT} from './documentText.ts';
import {buildRow, buildTable} from './pdfTables.ts';

/** About 60 pages. The workbook has no limit. */
export const MAX_PDF_COLLECTIONS = 2000;

/** Returns what follows a settlement's total: for each currency, the amount collected and the net. */
export function listNetLines(
  totals: CollectionTotal[],
  locale: Locale,
): {label: string; amount: string; currency: string}[] {
  const text = CASH_TEXT[locale];
  return totals.flatMap(total => {
    const {currency} = total;
    const net = getNetPayment(total);
    return [
      {
        label: `${text.collected} (${currency})`,
        amount: total.amount,
        currency,
      },
      {
        label: `${text.net[net.payee]} (${currency})`,
        amount: net.amount,
        currency,
      },
    ];
  });
}

function describeMethod(
  {method, amount}: SettlementCollection,
  locale: Locale,
): string {
  const methodName = PAYMENT_METHOD_TEXT[locale][method];
  return Number(amount) < 0
    ? `${methodName} · ${CASH_TEXT[locale].refund}`
    : methodName;
}

export function buildNetSummary(
  totals: CollectionTotal[],
  {locale, localeTag}: DocumentFormat,
): Content {
  return listNetLines(totals, locale).map(({label, amount, currency}) => ({
    text: `${label}: ${formatMoney(amount, currency, localeTag)}`,
    fontSize: 12,
    bold: true,
    alignment: 'right',
    margin: [8, 0, 8, 8],
  }));
}

export function buildCollectionDetail(
  collections: SettlementCollection[],
  {locale, localeTag, text, formatDay}: DocumentFormat,
): Content {
  if (collections.length === 0) {
    return [];
  }
  const cashText = CASH_TEXT[locale];
  return [
    {
      text: cashText.collections,
      headlineLevel: 1,
      fontSize: 13,
      bold: true,
      margin: [0, 16, 0, 8],
    },
    collections.length > MAX_PDF_COLLECTIONS
      ? {text: cashText.partialList, style: 'note', marginBottom: 8}
      : [],
    buildTable(
      ['auto', '*', 'auto', 'auto'],
      [
        buildRow(
          [text.date, text.trackingCode, cashText.method, text.amount],
          'tableHeader',
        ),
        ...collections
          .slice(0, MAX_PDF_COLLECTIONS)
          .map(collection =>
            buildRow([
              formatDay(collection.date),
              collection.trackingCode,
              describeMethod(collection, locale),
              formatMoney(collection.amount, collection.currency, localeTag),
            ]),
          ),
      ],
    ),
  ];
}

/** Returns no worksheet for a settlement without collections. */
export function buildCollectionWorksheets(
  collections: SettlementCollection[],
  locale: Locale,
): Worksheet[] {
  const text = DOCUMENT_TEXT[locale];
  const cashText = CASH_TEXT[locale];
  const header = [
    text.date,
    text.trackingCode,
    cashText.method,
    text.amount,
    text.currency,
  ];
  const rows = collections.map(collection => [
    collection.date,
    collection.trackingCode,
    describeMethod(collection, locale),
    Number(collection.amount),
    collection.currency,
  ]);
  return rows.length > 0
    ? [{name: cashText.collections, rows: [header, ...rows]}]
    : [];
}
