import {
  getNewWorkKind,
  type UnsettledWork,
  type WorkTotals,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryRow} from '../../platform/db/query.ts';

/** Sums the computed or else the stored totals of `days`. It is SQL, so that a year of them never reaches the event loop. */
export function getPeriodTotals(
  {db, companyId}: CompanyScope,
  draft: {partyId: string; periodFrom: string},
  days: Pick<UnsettledWork, 'date' | 'computedTotals'>[],
): Promise<Omit<WorkTotals, 'chargeTotals'>> {
  const givenDays = days.map(({date, computedTotals}) => ({
    date,
    computedTotals,
    newWorkKind: getNewWorkKind(date, draft),
  }));
  return queryRow(
    db,
    `WITH day AS MATERIALIZED (
       SELECT date, "newWorkKind", coalesce("computedTotals", (
         SELECT totals FROM open_work_days WHERE company_id = $1 AND party_id = $2 AND date = given.date)) AS totals
       FROM json_to_recordset($3) AS given (date date, "newWorkKind" text, "computedTotals" jsonb)
     ),
     rate_total AS (
       SELECT CASE kind WHEN 'period' THEN "newWorkKind" ELSE kind END AS kind, "reversedNumber", "rateId",
              sum(quantity)::text AS quantity, min(date) AS "dateFrom", max(date) AS "dateTo"
       FROM day, jsonb_to_recordset(totals -> 'rateTotals') AS total (kind text, "reversedNumber" text, "rateId" text, quantity numeric)
       GROUP BY 1, 2, 3
     ),
     minimum_total AS (
       SELECT "reversedNumber", sum(qty) AS qty, sum(amount)::text AS amount
       FROM day, jsonb_to_recordset(totals -> 'minimumTotals') AS total ("reversedNumber" text, qty integer, amount numeric)
       GROUP BY "reversedNumber"
       HAVING sum(amount) <> 0
       ORDER BY "reversedNumber" NULLS FIRST
     )
     SELECT (SELECT coalesce(json_agg(rate_total), '[]') FROM rate_total) AS rate_totals,
            (SELECT coalesce(json_agg(minimum_total), '[]') FROM minimum_total) AS minimum_totals,
            (SELECT coalesce(sum((totals -> 'unratedStopCount')::int), 0) FROM day) AS unrated_stop_count`,
    [companyId, draft.partyId, JSON.stringify(givenDays)],
  );
}
