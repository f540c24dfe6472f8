import {
  describeLine,
  LINE_TEXT,
  sumBy,
  type MeasureUnit,
  type SettlementLine,
} from '@tramo/domain';
import type {Content, CustomTableLayout, Size} from 'pdfmake/interfaces.js';
import {PDF_COLORS} from '../../../platform/documents/pdfStyle.ts';
import type {SettlementDay} from '../settlementStopQueries.ts';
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

function buildRow(cells: string[], style?: string): Content[] {
  return cells.map((text, index) => ({
    text,
    style,
    ...(index >= TEXT_COLUMN_COUNT && {alignment: 'right', noWrap: true}),
  }));
}

function buildTable(widths: Size[], body: Content[][]): Content {
  return {
    table: {widths, body, headerRows: 1, dontBreakRows: true},
    layout: TABLE_LAYOUT,
  };
}

export function buildLineTable(
  lines: SettlementLine[],
  {locale, text, formatAmount, formatQuantity, formatDates}: DocumentFormat,
): Content {
  const header = [
    text.description,
    text.dates,
    text.quantity,
    text.rate,
    text.amount,
  ];
  const rows = lines.map(line => {
    const cells =
      line.kind === 'adjustment'
        ? [`${text.adjustment}: ${line.desc}`, '', '', '']
        : [
            describeLine(line, locale),
            formatDates(line.dateFrom, line.dateTo),
            formatQuantity(line.qty),
            formatAmount(line.rate),
          ];
    return buildRow([...cells, formatAmount(line.amount)]);
  });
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
  const periodDays = days.filter(day => day.kind === 'period');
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
          text.kind[day.kind],
          ...totalNames.map(key =>
            // A late, corrected or voided stop does not add or remove its whole route.
            key === 'routeCount' && day.kind !== 'period'
              ? ''
              : formatQuantity(getSignedQuantity(day.kind, day[key])),
          ),
        ]),
      ),
      buildRow([text.periodTotal, '', ...totals], 'tableTotal'),
    ],
  );
}
