import {
  assertDateOrder,
  computePerformance,
  mergeFailureReasons,
  type PerformanceReport,
  type ReportQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listDailyStopCounts, listFailureCounts} from './stopQueries.ts';
import {
  listAdjustmentSubtotals,
  listLedgerSubtotals,
  listOpenSubtotals,
} from './subtotalQueries.ts';

// A close moves amounts from one statement to another, so call these functions in `readSnapshot`.

export async function getGroupedFigures(
  context: RequestContext,
  query: ReportQuery,
): Promise<Omit<PerformanceReport, 'days' | 'failureReasons'>> {
  const subtotals = [
    ...(await listLedgerSubtotals(context, query)),
    ...(await listOpenSubtotals(context, query)),
    ...(await listAdjustmentSubtotals(context, query)),
  ];
  return computePerformance(
    subtotals,
    context.company.currency,
    query.currency,
  );
}

export async function getPerformanceReport(
  context: RequestContext,
  query: ReportQuery,
): Promise<PerformanceReport> {
  assertDateOrder(query.dateFrom, query.dateTo);
  return {
    ...(await getGroupedFigures(context, query)),
    days: await listDailyStopCounts(context, query),
    failureReasons: mergeFailureReasons(
      await listFailureCounts(context, query),
      context.company.locale,
    ),
  };
}
