import type {
  ItemSubtotal,
  ReportGrouping,
  ReportPeriod,
  ReportQuery,
} from '@tramo/domain';
import {IS_COMPLETED} from '../../billing/pricing/pricedWorkQueries.ts';
import {buildOpenAmounts} from '../../billing/pricing/workAmountQueries.ts';
import {SELECT_PARTIES} from '../../billing/rates/partyQueries.ts';
import type {RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';

/** Follows a relation `work` of ledger entries. PostgreSQL skips a join whose columns are not used. */
export const GROUP_JOINS = `
  LEFT JOIN routes ON routes.company_id = $1 AND routes.id = work.route_id
  LEFT JOIN zones ON zones.company_id = $1 AND zones.id = work.zone_id`;

export const GROUP_IDS: Record<ReportGrouping, string> = {
  client: 'work.client_id',
  driver: 'routes.driver_id',
  zone: 'zones.id',
};

const GROUP_TABLES: Record<ReportGrouping, string> = {
  client: 'clients',
  driver: 'users',
  zone: 'zones',
};

const IS_VISIT = "outcome IN ('delivered', 'picked')";

const COUNT_CONDITIONS = {
  completed_stop_count: IS_COMPLETED,
  failed_stop_count: "outcome = 'failed'",
  visit_count: IS_VISIT,
  first_attempt_count: `is_first_attempt AND ${IS_VISIT}`,
  on_time_count: `is_on_time AND ${IS_VISIT}`,
};

/** Sums `partyQuery`, whose columns are `party_id`, `group_id`, `amount` and `countColumns`. It takes the period as `$2` and `$3`. */
function listSubtotals(
  {db, companyId, company}: RequestContext,
  {dateFrom, dateTo, groupBy}: ReportQuery,
  partyQuery: string,
  countColumns: string[] = [],
): Promise<ItemSubtotal[]> {
  const sums = [
    'sum(amount)::text AS amount',
    ...countColumns.map(name => `sum(${name}) AS ${name}`),
  ];
  return queryFilteredRows(
    db,
    `WITH party AS MATERIALIZED (${SELECT_PARTIES}), party_subtotal AS MATERIALIZED (${partyQuery})
     SELECT CASE WHEN group_id IS NULL THEN 'unassigned' ELSE 'group' END AS kind, group_id AS id,
            (SELECT name FROM ${GROUP_TABLES[groupBy]} WHERE company_id = $1 AND id = group_id) AS name,
            party_type, coalesce(party.currency, $4) AS currency, ${sums.join()}
     FROM party_subtotal JOIN party USING (party_id)
     GROUP BY group_id, party_type, party.currency`,
    [companyId, dateFrom, dateTo, company.currency],
  );
}

/** Sums the settled amounts, and counts every stop of the period once: by its client's entry. */
export function listLedgerSubtotals(
  context: RequestContext,
  query: ReportQuery,
): Promise<ItemSubtotal[]> {
  const counts = Object.entries(COUNT_CONDITIONS).map(
    ([name, condition]) =>
      `coalesce(sum(work.stop_count) FILTER (WHERE party_id = work.client_id AND ${condition}), 0) AS ${name}`,
  );
  return listSubtotals(
    context,
    query,
    `SELECT party_id, ${GROUP_IDS[query.groupBy]} AS group_id, sum(settled_amount) AS amount, ${counts.join()}
     FROM work_entries work ${GROUP_JOINS}
     WHERE work.company_id = $1 AND work.date BETWEEN $2 AND $3
     GROUP BY party_id, group_id`,
    Object.keys(COUNT_CONDITIONS),
  );
}

/** Prices the unsettled work. A party's running total is what is rounded, so every grouping adds up to the same cents. */
export function listOpenSubtotals(
  context: RequestContext,
  query: ReportQuery,
): Promise<ItemSubtotal[]> {
  // The first rounding drops what a division leaves over, such as that of a day among three stops.
  return listSubtotals(
    context,
    query,
    `WITH ${buildOpenAmounts('settlement_id IS NULL AND date BETWEEN $2 AND $3')},
     running AS (
       SELECT party_id, group_id, round(round(sum(sum(amount)) OVER (PARTITION BY party_id ORDER BY group_id), 10), 2) AS total
       FROM (SELECT party_id, ${GROUP_IDS[query.groupBy]} AS group_id, amount FROM open_amount work ${GROUP_JOINS}) AS grouped_work
       GROUP BY party_id, group_id
     )
     SELECT party_id, group_id, total - lag(total, 1, 0) OVER (PARTITION BY party_id ORDER BY group_id) AS amount FROM running`,
  );
}

/** An adjustment counts on the last day of its settlement's period, or on the day of the close or today if that is earlier. */
export function listAdjustmentSubtotals(
  {db, companyId, company}: RequestContext,
  {dateFrom, dateTo}: ReportPeriod,
): Promise<ItemSubtotal[]> {
  return queryFilteredRows(
    db,
    `SELECT 'adjustments' AS kind, NULL AS id, NULL AS name, party.party_type, party.currency, sum(amount)::text AS amount
     FROM settlements JOIN (${SELECT_PARTIES}) AS party USING (party_id), jsonb_to_recordset(adjustments) AS adjustment (amount numeric)
     WHERE company_id = $1 AND adjustments <> '[]' AND period_to >= $2
       AND least(period_to, coalesce(closed_on, $4)) BETWEEN $2 AND $3
     GROUP BY party.party_type, party.currency`,
    [companyId, dateFrom, dateTo, company.today],
  );
}
