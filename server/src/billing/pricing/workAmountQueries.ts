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
 * Divides the amount of each shared unit among its completed stops or, without any, among its other stops. When only a
 * correction changed it, its rows share it. The result is one object by key, because a join would sort every stop once per unit.
 */
const SELECT_SHARES = `
  SELECT jsonb_object_agg(key, CASE
           WHEN completed_count <> 0 THEN jsonb_build_object('perCompletedStop', amount / completed_count)
           WHEN stop_count <> 0 THEN jsonb_build_object('perStop', amount / stop_count)
           ELSE jsonb_build_object('perRow', amount / row_count)
         END) AS shares_by_key
  FROM (
    SELECT key, sum(amount) AS amount, sum(completed_count::int) AS completed_count, sum(stop_count::int) AS stop_count,
           sum(row_count::int) AS row_count
    FROM (
      SELECT key, quantity * rate * surcharge_factor, 0, 0, 0 FROM shared_charge
      UNION ALL
      SELECT key, 0, (stop_count - settled_stop_count) * is_completed::int, stop_count - settled_stop_count, open_row_count
      FROM unit_candidate
    ) AS part (key, amount, completed_count, stop_count, row_count)
    GROUP BY key
    HAVING sum(amount) <> 0
  ) AS shared_unit`;

const SHARED_AMOUNT = SHARED_UNITS.map(unit => {
  const share = `(SELECT shares_by_key FROM shares) -> ${buildUnitKey(unit)}`;
  return `coalesce(
    (${share} -> 'perCompletedStop')::numeric * (sign * is_completed::int),
    (${share} -> 'perStop')::numeric * sign,
    (${share} -> 'perRow')::numeric,
    0)`;
}).join(' + ');

/** Returns a query of the amounts of the unsettled entries that meet `condition`, all of which belong to `partyId`. */
function buildPartyAmounts(partyId: string, condition: string): string {
  return `
    WITH ${buildPricedWork(partyId, buildOpenWork(partyId, condition))}, ${SHARED_CHARGES},
    shares AS MATERIALIZED (${SELECT_SHARES})
    SELECT entry_id, shipment_id, date, route_id, outcome, client_id, zone_id, sign AS stop_count,
           sign * (own_charges + top_up) * surcharge_factor + ${SHARED_AMOUNT} AS amount
    FROM priced
    WHERE NOT is_settled
    UNION ALL
    SELECT creation_order, shipment_id, date, route_id, outcome, client_id, zone_id, 0, charge_amount
    FROM work_entries
    WHERE company_id = $1 AND stop_count = 0 AND charge_amount <> 0 AND ${condition}`;
}

/**
 * Returns the common table expression `open_amount`: what the entries that meet `condition` bill or pay today, with
 * surcharges and without tax, and not rounded. It is the open counterpart of `settled_amount`.
 * `condition` selects unsettled entries, and whole dates of a party. A correction has two rows.
 */
export function buildOpenAmounts(condition: string): string {
  return `open_amount AS (
    SELECT open_party_id AS party_id, party_amount.*
    FROM (SELECT DISTINCT party_id AS open_party_id FROM work_entries WHERE company_id = $1 AND ${condition}) AS open_party,
         LATERAL (${buildPartyAmounts('open_party_id', `party_id = open_party_id AND ${condition}`)}) AS party_amount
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
    `WITH open_amount AS (${buildPartyAmounts('$3', buildWorkInDraftCondition('$3', '$4', '$5'))}),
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
