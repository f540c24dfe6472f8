import {sumWorkAmount, type Settlement} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {buildWorkInDraftCondition} from '../work/workQueries.ts';
import {buildPricedWork} from './pricedWorkQueries.ts';
import {
  buildOpenWork,
  buildUnitKey,
  SHARED_CHARGES,
  SHARED_UNITS,
} from './sharedUnitQueries.ts';

/**
 * Divides the amount of each shared unit among its completed stops or, without any, among its other stops.
 * When only a correction changed it, its rows share it.
 */
const SELECT_SHARES = `
  SELECT unit, key,
         CASE WHEN completed_count <> 0 THEN amount / completed_count END AS per_completed_stop,
         CASE WHEN completed_count = 0 AND stop_count <> 0 THEN amount / stop_count END AS per_stop,
         CASE WHEN completed_count = 0 AND stop_count = 0 THEN amount / row_count END AS per_row
  FROM (
    SELECT unit, key, sum(amount) AS amount, sum(completed_count) AS completed_count, sum(stop_count) AS stop_count,
           sum(row_count) AS row_count
    FROM (
      SELECT unit, key, quantity * rate * surcharge_factor, 0, 0, 0 FROM shared_charge
      UNION ALL
      SELECT unit, key, 0, (stop_count - settled_stop_count) * is_completed::int, stop_count - settled_stop_count, open_row_count
      FROM unit_candidate
    ) AS part (unit, key, amount, completed_count, stop_count, row_count)
    GROUP BY unit, key
    HAVING sum(amount) <> 0
  ) AS shared_unit`;

const SHARED_AMOUNT = SHARED_UNITS.map(
  unit =>
    `coalesce(${unit}_share.per_completed_stop * (sign * is_completed::int), ${unit}_share.per_stop * sign, ${unit}_share.per_row, 0)`,
).join(' + ');

// Every share has a stop, so these equal left joins. The planner cannot estimate `priced`, and never makes a full join a nested loop.
const SHARE_JOINS = SHARED_UNITS.map(
  unit =>
    `FULL JOIN (SELECT * FROM share WHERE unit = '${unit}') AS ${unit}_share ON ${unit}_share.key = ${buildUnitKey(unit)}`,
).join(' ');

/**
 * Returns the common table expressions that end in `open_amount`: what the entries that meet `condition` bill or pay
 * today, with surcharges and without tax, and not rounded. It is the open counterpart of `settled_amount`.
 * `condition` selects unsettled entries, and whole dates of a party. A correction has two rows.
 */
export function buildOpenAmounts(condition: string): string {
  return `
    ${buildPricedWork(buildOpenWork(condition))}, ${SHARED_CHARGES},
    share AS MATERIALIZED (${SELECT_SHARES}),
    open_amount AS MATERIALIZED (
      SELECT entry_id, shipment_id, party_id, date, route_id, outcome, client_id, zone_id, sign AS stop_count,
             sign * (own_charges + top_up) * surcharge_factor + ${SHARED_AMOUNT} AS amount
      FROM (SELECT * FROM priced WHERE NOT is_settled) AS priced ${SHARE_JOINS}
      UNION ALL
      SELECT creation_order, shipment_id, party_id, date, route_id, outcome, client_id, zone_id, 0, charge_amount
      FROM work_entries
      WHERE company_id = $1 AND stop_count = 0 AND charge_amount <> 0 AND ${condition}
    )`;
}

/**
 * Gives each entry of a closing draft its settlement and its amount. The running total is what is rounded, and the
 * largest entry takes the rounding of the lines, so the amounts add up to the lines exactly.
 */
export async function updateWorkSettlement(
  {db, companyId}: CompanyScope,
  {id, partyId, periodFrom, periodTo, lines}: Settlement,
): Promise<void> {
  await queryFilteredRows(
    db,
    `WITH ${buildOpenAmounts(buildWorkInDraftCondition('$3', '$4', '$5'))},
     running AS (
       SELECT entry_id, shipment_id, row_number() OVER by_size AS position,
              CASE WHEN lead(entry_id) OVER by_size IS NULL THEN $6 ELSE round(sum(sum(amount)) OVER by_size, 2) END AS total
       FROM open_amount
       GROUP BY entry_id, shipment_id
       WINDOW by_size AS (ORDER BY abs(sum(amount)), entry_id)
     )
     UPDATE work_entries SET settlement_id = $2, settled_amount = amount
     FROM (
       SELECT entry_id, shipment_id, total - lag(total, 1, 0) OVER (ORDER BY position) AS amount FROM running ORDER BY entry_id
     ) AS rounded
     WHERE company_id = $1 AND work_entries.shipment_id = rounded.shipment_id AND creation_order = entry_id`,
    [companyId, id, partyId, periodFrom, periodTo, sumWorkAmount(lines)],
  );
}
