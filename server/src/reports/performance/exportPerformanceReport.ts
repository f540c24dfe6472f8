import {
  getReportItemName,
  REPORT_GROUPINGS,
  translateFailureReason,
  type Locale,
  type PerformanceFigures,
  type PerformanceReport,
  type ReportGrouping,
  type ReportPeriod,
  type ReportQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {readSnapshot} from '../../platform/db/readSnapshot.ts';
import {createXlsxFile} from '../../platform/documents/createXlsxFile.ts';
import type {
  Worksheet,
  WorksheetCell,
} from '../../platform/documents/worksheet.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {
  getGroupedFigures,
  getPerformanceReport,
  pricePeriod,
} from './getPerformanceReport.ts';
import {WORKBOOK_TEXT} from './workbookText.ts';

/** Built-in formats only: SheetJS keeps a custom one, and writes it into every later workbook. */
const NUMBER_FORMATS: Record<keyof PerformanceFigures, string> = {
  completedStopCount: '#,##0',
  failedStopCount: '#,##0',
  firstAttemptRate: '0.00%',
  onTimeRate: '0.00%',
  billedAmount: '#,##0.00',
  driverPayAmount: '#,##0.00',
  marginAmount: '#,##0.00',
  marginRate: '0.00%',
};
const FIGURE_NAMES = Object.keys(
  NUMBER_FORMATS,
) as (keyof PerformanceFigures)[];

function buildFigureCell(
  figures: PerformanceFigures,
  name: keyof PerformanceFigures,
): WorksheetCell {
  const value = figures[name];
  return value === null
    ? null
    : {t: 'n', v: Number(value), z: NUMBER_FORMATS[name]};
}

function buildOverviewWorksheets(
  report: PerformanceReport & ReportPeriod,
  companyName: string,
  locale: Locale,
): Worksheet[] {
  const text = WORKBOOK_TEXT[locale];
  return [
    {
      name: text.summary,
      rows: [
        [text.company, companyName],
        [text.dateFrom, report.dateFrom],
        [text.dateTo, report.dateTo],
        [text.currency, report.currency],
        ...FIGURE_NAMES.map(name => [
          text.figure[name],
          buildFigureCell(report.totals, name),
        ]),
      ],
    },
    {
      name: text.days,
      rows: [
        [
          text.date,
          text.figure.completedStopCount,
          text.figure.failedStopCount,
        ],
        ...report.days.map(day => [
          day.date,
          day.completedStopCount,
          day.failedStopCount,
        ]),
      ],
    },
    {
      name: text.failureReasons,
      rows: [
        [text.reason, text.figure.failedStopCount],
        ...report.failureReasons.map(({reason, count}) => [
          translateFailureReason(reason, locale),
          count,
        ]),
      ],
    },
  ];
}

function buildGroupWorksheet(
  {items, totals}: Pick<PerformanceReport, 'items' | 'totals'>,
  groupBy: ReportGrouping,
  locale: Locale,
): Worksheet {
  const text = WORKBOOK_TEXT[locale];

  function buildRow(
    label: string,
    figures: PerformanceFigures,
  ): WorksheetCell[] {
    return [label, ...FIGURE_NAMES.map(name => buildFigureCell(figures, name))];
  }

  return {
    name: text.groups[groupBy],
    rows: [
      [text.group[groupBy], ...FIGURE_NAMES.map(name => text.figure[name])],
      ...items.map(item =>
        buildRow(getReportItemName(item, groupBy, locale), item),
      ),
      buildRow(text.total, totals),
    ],
  };
}

export async function exportPerformanceReport(
  context: RequestContext,
  query: Omit<ReportQuery, 'groupBy'>,
  locale = context.company.locale,
): Promise<FileResult> {
  const worksheets = await readSnapshot(context, async snapshot => {
    const pricedQuery = await pricePeriod(snapshot, query);
    const report = await getPerformanceReport(snapshot, {
      ...pricedQuery,
      groupBy: 'client',
    });
    const groupWorksheets: Worksheet[] = [];
    for (const groupBy of REPORT_GROUPINGS) {
      const figures =
        groupBy === 'client'
          ? report
          : await getGroupedFigures(snapshot, {...pricedQuery, groupBy});
      groupWorksheets.push(buildGroupWorksheet(figures, groupBy, locale));
    }
    return [
      ...buildOverviewWorksheets(
        {...query, ...report},
        context.company.name,
        locale,
      ),
      ...groupWorksheets,
    ];
  });
  return createXlsxFile(
    context,
    `${WORKBOOK_TEXT[locale].title} ${query.dateFrom} ${query.dateTo}`,
    worksheets,
  );
}
