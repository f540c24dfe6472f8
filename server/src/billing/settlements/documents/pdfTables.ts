import {
  describeLine,
  formatPercentage,
  LINE_TEXT,
  OUTCOME_TEXT,
  sumBy,
  type MeasureUnit,
  type SettlementDay,
  type SettlementLine,
} from '@tramo/domain';
import type {Content, CustomTableLayout, Size} from 'pdfmake/interfaces.js';
import {PDF_COLORS} from '../../../platform/documents/pdfStyle.ts';
import type {DocumentFormat} from './createDocumentFormat.ts';
import {getSignedQuantity} from './getSignedQuantity.ts';

/** The columns after these hold numbers. */
const TEXT_COLUMN_COUNT = 2;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: index => (index < 2 ? 0 : 0.5),
  hLineColor: PDF_COLORS.border,
  vLineWidth: () => 0,
  fillColor: rowIndex => (rowIndex === 0 ? PDF_COLORS.softBrand : null),
  paddingLeft: () => 8,
  paddingRight: () => 8,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

const DAY_TOTAL_NAMES = {
  route: 'routeCount',
  stop: 'stopCount',
  box: 'boxCount',
  lb: 'weightLb',
  kg: 'weightKg',
  ft3: 'volumeFt3',
  m3: 'volumeM3',
} as const;

export function buildRow(cells: string[], style?: string): Content[] {
  return cells.map((text, index) => ({
    text,
    style,
    ...(index >= TEXT_COLUMN_COUNT && {alignment: 'right', noWrap: true}),
  }));
}

export function buildTable(widths: Size[], body: Content[][]): Content {
  return {
    table: {widths, body, headerRows: 1, dontBreakRows: true},
    layout: TABLE_LAYOUT,
  };
}

/** Returns the description, the dates, the quantity and the rate. */
function listLineCells(line: SettlementLine, format: DocumentFormat): string[] {
  const {locale, localeTag, text, formatAmount, formatQuantity} = format;
  const description = describeLine(line, locale, localeTag);
  switch (line.kind) {
    case 'adjustment':
      return [`${text.adjustment}: ${description}`, '', '', ''];
    case 'charge':
      return [description, '', '', ''];
    case 'minimum':
      return [description, '', formatQuantity(line.qty), ''];
    case 'surcharge':
    case 'tax':
      return [
        description,
        '',
        formatAmount(line.base),
        formatPercentage(line.percent, localeTag),
      ];
    default:
      return [
        description,
        format.formatDates(line.dateFrom, line.dateTo),
        formatQuantity(line.qty),
        formatAmount(line.rate),
      ];
  }
}

export function buildLineTable(
  lines: SettlementLine[],
  format: DocumentFormat,
): Content {
  const {text, formatAmount} = format;
  const header = [
    text.description,
    text.dates,
    text.quantity,
    text.rate,
    text.amount,
  ];
  const rows = lines.map(line =>
    buildRow([...listLineCells(line, format), formatAmount(line.amount)]),
  );
  // A fixed width makes pdfmake wrap a long word instead of widening the table past the page.
  return buildTable(
    [150, '*', 'auto', 'auto', 'auto'],
    [buildRow(header, 'tableHeader'), ...rows],
  );
}

export function buildDayTable(
  days: SettlementDay[],
  measureUnits: MeasureUnit[],
  {locale, text, formatQuantity, formatDay}: DocumentFormat,
): Content {
  const periodDays = days.filter(day => day.kind === 'period' && !day.outcome);
  const units = ['route', 'stop', 'box', ...measureUnits] as const;
  const totalNames = units.map(unit => DAY_TOTAL_NAMES[unit]);
  const header = units.map(unit => LINE_TEXT[locale][unit]);
  const totals = totalNames.map(key =>
    formatQuantity(sumBy(periodDays, day => day[key])),
  );
  return buildTable(
    ['auto', '*', ...header.map(() => 'auto')],
    [
      buildRow([text.date, '', ...header], 'tableHeader'),
      ...days.map(day =>
        buildRow([
          formatDay(day.date),
          [
            day.outcome && OUTCOME_TEXT[locale][day.outcome],
            text.kind[day.kind],
          ]
            .filter(Boolean)
            .join(' · '),
          ...totalNames.map(key =>
            // A failed, late, corrected or voided stop does not add or remove its whole route.
            key === 'routeCount' && !periodDays.includes(day)
              ? ''
              : formatQuantity(getSignedQuantity(day.kind, day[key])),
          ),
        ]),
      ),
      buildRow([text.periodTotal, '', ...totals], 'tableTotal'),
    ],
  );
}
