import type {
  ItemSubtotal,
  PerformanceReport,
  ReportGrouping,
  ReportPeriod,
} from '@tramo/domain';
import {STOP_COUNT_COLUMNS} from '../../billing/pricing/workSubtotalQueries.ts';
import {SELECT_PARTIES} from '../../billing/rates/partyQueries.ts';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';

export interface PricedPeriod extends ReportPeriod {
  /** The subtotals of the days that have no stored prices, from `serializeRows`. */
  computedSubtotals: string;
}

const GROUP_TABLES: Record<ReportGrouping, string> = {
  client: 'clients',
  driver: 'users',
  zone: 'zones',
};

/** Takes the fields of a `PricedPeriod` as `$2` to `$4`. */
const SELECT_SUBTOTALS = `
  SELECT * FROM work_subtotals
  WHERE company_id = $1 AND date BETWEEN $2 AND $3 AND NOT EXISTS (
    SELECT FROM open_work_days day
    WHERE company_id = $1 AND (day.party_id, day.date) = (work_subtotals.party_id, work_subtotals.date)
      AND totals IS NULL AND settlement_id IS NULL)
  UNION ALL
  SELECT * FROM json_populate_recordset(NULL::work_subtotals, $4)`;

/**
 * Every stop counts once, by its client's subtotal. A party's running total is what is rounded,
 * so every grouping adds up to the same cents.
 */
export function listGroupSubtotals(
  {db, companyId, company}: RequestContext,
  {dateFrom, dateTo, computedSubtotals}: PricedPeriod,
  groupBy: ReportGrouping,
): Promise<ItemSubtotal[]> {
  const stopCounts = STOP_COUNT_COLUMNS.map(
    name =>
      `coalesce(sum(${name}) FILTER (WHERE party_id = subtotal.client_id), 0) AS ${name}`,
  );
  return queryFilteredRows(
    db,
    `WITH running AS (
       SELECT party_id, record.id, record.name, ${stopCounts.join()},
              round(sum(sum(amount)) OVER (PARTITION BY party_id ORDER BY record.id), 2) AS total
       FROM (${SELECT_SUBTOTALS}) AS subtotal
       LEFT JOIN ${GROUP_TABLES[groupBy]} record ON record.company_id = $1 AND record.id = subtotal.${groupBy}_id
       GROUP BY party_id, record.id, record.name
     ),
     rounded AS (SELECT *, total - lag(total, 1, 0) OVER (PARTITION BY party_id ORDER BY id) AS amount FROM running),
     party AS MATERIALIZED (${SELECT_PARTIES})
     SELECT CASE WHEN id IS NULL THEN 'unassigned' ELSE 'group' END AS kind, id, name,
            party_type, coalesce(currency, $5) AS currency, sum(amount)::text AS amount,
            ${STOP_COUNT_COLUMNS.map(name => `sum(${name}) AS ${name}`).join()}
     FROM rounded JOIN party USING (party_id)
     GROUP BY id, name, party_type, party.currency`,
    [companyId, dateFrom, dateTo, computedSubtotals, company.currency],
  );
}

export function listDailyStopCounts(
  {db, companyId}: CompanyScope,
  {dateFrom, dateTo, computedSubtotals}: PricedPeriod,
): Promise<PerformanceReport['days']> {
  return queryFilteredRows(
    db,
    `SELECT date, sum(completed_stop_count) AS completed_stop_count, sum(failed_stop_count) AS failed_stop_count
     FROM (${SELECT_SUBTOTALS}) AS subtotal
     WHERE party_id = client_id
     GROUP BY date
     HAVING sum(completed_stop_count + failed_stop_count) > 0
     ORDER BY date`,
    [companyId, dateFrom, dateTo, computedSubtotals],
  );
}

/**
 * An adjustment counts on the last day of its settlement's period, or on the day of the close or today if that is earlier.
 * A deducted shortage is cash that the driver kept, so it does not lower their pay.
 */
export function listAdjustmentSubtotals(
  {db, companyId, company}: RequestContext,
  {dateFrom, dateTo}: ReportPeriod,
): Promise<ItemSubtotal[]> {
  return queryFilteredRows(
    db,
    `SELECT 'adjustments' AS kind, NULL AS id, NULL AS name, party.party_type, party.currency, sum(amount)::text AS amount
     FROM settlements JOIN (${SELECT_PARTIES}) AS party USING (party_id), jsonb_to_recordset(adjustments) AS adjustment (amount numeric, "isCashDeduction" boolean)
     WHERE company_id = $1 AND adjustments <> '[]' AND period_to >= $2 AND "isCashDeduction" IS NOT TRUE
       AND least(period_to, coalesce(closed_on, $4)) BETWEEN $2 AND $3
     GROUP BY party.party_type, party.currency`,
    [companyId, dateFrom, dateTo, company.today],
  );
}
