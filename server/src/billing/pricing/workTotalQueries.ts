import type {
  NewSettlement,
  WorkEntry,
  WorkQuantities,
  WorkTotals,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryRow, queryRows, serializeRows} from '../../platform/db/query.ts';
import {buildWorkInDraftCondition} from '../work/workQueries.ts';
import {
  buildPricedWork,
  buildWorkKind,
  OWN_UNITS,
  WORK_DEFINITION,
} from './pricedWorkQueries.ts';
import {buildOpenWork, SHARED_CHARGES} from './sharedUnitQueries.ts';

type PricedTotals = Omit<WorkTotals, 'chargeTotals'>;

/** One shipment that is in no ledger. */
type QuotedWork = WorkQuantities &
  Pick<WorkEntry, 'partyId' | 'date' | 'outcome'> & {
    clientId?: string;
    zoneId?: string;
  };

/** Returns a statement whose one row is the `PricedTotals` of `workQuery`. The other arguments are SQL expressions. */
function buildTotals(
  workQuery: string,
  partyId: string,
  periodFrom: string,
): string {
  // Work is summed by date first, so that the dates of a line leave out those whose work was voided.
  return `
    WITH ${buildPricedWork(partyId, workQuery)}, ${SHARED_CHARGES},
    daily_work AS MATERIALIZED (
      SELECT date, reversed_number, is_correction,
             ${OWN_UNITS.map(unit => `${unit}_rate_id, sum(sign * ${unit}_quantity) FILTER (WHERE ${unit}_rate_id IS NOT NULL) AS ${unit}_quantity`).join()},
             sum(sign * top_up) AS top_up, sum(sign) FILTER (WHERE top_up > 0) AS top_up_count,
             sum(sign) FILTER (WHERE is_completed AND NOT is_rated) AS unrated_count
      FROM priced
      WHERE NOT is_settled
      GROUP BY date, reversed_number, is_correction, ${OWN_UNITS.map(unit => `${unit}_rate_id`).join()}
    ),
    daily_quantity AS (
      SELECT date, reversed_number, ${buildWorkKind(periodFrom)} AS kind, rate_id, sum(quantity) AS quantity
      FROM (
        SELECT date, reversed_number, is_correction, rate_id, quantity FROM shared_charge
        ${OWN_UNITS.map(unit => `UNION ALL SELECT date, reversed_number, is_correction, ${unit}_rate_id, ${unit}_quantity FROM daily_work`).join(' ')}
      ) AS charge
      GROUP BY date, reversed_number, kind, rate_id
      HAVING sum(quantity) <> 0
    )
    SELECT
      (SELECT coalesce(json_agg(total), '[]') FROM (
         SELECT kind, reversed_number AS "reversedNumber", rate_id AS "rateId", sum(quantity)::text AS quantity,
                min(date) AS "dateFrom", max(date) AS "dateTo"
         FROM daily_quantity GROUP BY kind, reversed_number, rate_id
       ) AS total) AS rate_totals,
      (SELECT coalesce(json_agg(total), '[]') FROM (
         SELECT reversed_number AS "reversedNumber", sum(top_up_count) AS qty, sum(top_up)::text AS amount
         FROM daily_work GROUP BY reversed_number HAVING sum(top_up) <> 0 ORDER BY reversed_number NULLS FIRST
       ) AS total) AS minimum_totals,
      (SELECT coalesce(sum(unrated_count), 0) FROM daily_work WHERE reversed_number IS NULL) AS unrated_stop_count`;
}

const IS_IN_DRAFT = buildWorkInDraftCondition('$2', '$3', '$4');

const SELECT_DRAFT_TOTALS = buildTotals(
  buildOpenWork('$2', IS_IN_DRAFT),
  '$2',
  '$3',
);

const SELECT_QUOTE_TOTALS = buildTotals(
  `SELECT * FROM json_to_recordset($4) AS quoted_work (${WORK_DEFINITION})`,
  '$2',
  '$3',
);

export async function getDraftTotals(
  {db, companyId}: CompanyScope,
  {partyId, periodFrom, periodTo}: NewSettlement,
): Promise<WorkTotals> {
  const values = [companyId, partyId, periodFrom, periodTo];
  return {
    ...(await queryRow<PricedTotals>(db, SELECT_DRAFT_TOTALS, values)),
    chargeTotals: await queryRows(
      db,
      `SELECT charge_id AS id, reversed_number, shipment_id, tracking_code,
              sum(sign(charge_amount)) AS qty, sum(charge_amount)::text AS amount,
              (SELECT label FROM shipment_charges WHERE company_id = $1 AND id = charge_id)
       FROM work_entries
       WHERE company_id = $1 AND stop_count = 0 AND charge_amount <> 0 AND ${IS_IN_DRAFT}
       GROUP BY charge_id, reversed_number, shipment_id, tracking_code
       HAVING sum(charge_amount) <> 0
       ORDER BY min(creation_order)`,
      values,
    ),
  };
}

export async function getQuoteTotals(
  {db, companyId}: CompanyScope,
  work: QuotedWork,
): Promise<WorkTotals> {
  const row = {...work, priceNumber: '', sign: 1, isSettled: false};
  return {
    ...(await queryRow<PricedTotals>(db, SELECT_QUOTE_TOTALS, [
      companyId,
      work.partyId,
      work.date,
      serializeRows([row]),
    ])),
    chargeTotals: [],
  };
}
