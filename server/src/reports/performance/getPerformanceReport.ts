import {
  assertDateOrder,
  computePerformance,
  listWorkSubtotals,
  mergeFailureReasons,
  type PerformanceReport,
  type ReportPeriod,
  type ReportQuery,
} from '@tramo/domain';
import {summarizeUnpricedDays} from '../../billing/pricing/priceDays.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {serializeRows} from '../../platform/db/query.ts';
import {listFailureCounts} from './stopQueries.ts';
import {
  listAdjustmentSubtotals,
  listDailyStopCounts,
  listGroupSubtotals,
  type PricedPeriod,
} from './subtotalQueries.ts';

// A report is read with several statements, so call these functions in one `readSnapshot`.

export async function pricePeriod<Query extends ReportPeriod>(
  scope: CompanyScope,
  query: Query,
): Promise<Query & PricedPeriod> {
  assertDateOrder(query.dateFrom, query.dateTo);
  const subtotals = await summarizeUnpricedDays(
    scope,
    query,
    listWorkSubtotals,
  );
  return {...query, computedSubtotals: serializeRows(subtotals.flat())};
}

export async function getGroupedFigures(
  context: RequestContext,
  query: ReportQuery & PricedPeriod,
): Promise<Omit<PerformanceReport, 'days' | 'failureReasons'>> {
  const subtotals = [
    ...(await listGroupSubtotals(context, query, query.groupBy)),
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
  query: ReportQuery & PricedPeriod,
): Promise<PerformanceReport> {
  return {
    ...(await getGroupedFigures(context, query)),
    days: await listDailyStopCounts(context, query),
    failureReasons: mergeFailureReasons(
      await listFailureCounts(context, query),
      context.company.locale,
    ),
  };
}
