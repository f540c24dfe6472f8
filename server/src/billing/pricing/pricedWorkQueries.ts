// The one place where a shipment meets its rates. Drafts, closes, stop lists, quotes and reports all build on it.
// It is SQL, so that a year of work is priced without a row of it reaching Node.
import {
  COMPLETED_OUTCOMES,
  getRateBasis,
  RATE_UNITS,
  WORK_OUTCOMES,
} from '@tramo/domain';
import {
  buildRateMatch,
  buildRates,
  buildTerms,
  MOST_SPECIFIC_FIRST,
} from './priceListQueries.ts';

/** The units that each shipment is charged for on its own, with its quantity of each. */
const OWN_QUANTITIES = {
  package: 'package_count',
  stop: '1',
  box: 'box_count',
  lb: 'weight_lb',
  kg: 'weight_kg',
  ft3: 'volume_ft3',
  m3: 'volume_m3',
};
export const OWN_UNITS = Object.keys(OWN_QUANTITIES);

const CARGO_COLUMNS = [
  'package_count',
  'box_count',
  'weight_lb',
  'weight_kg',
  'volume_ft3',
  'volume_m3',
];

/** The columns of a row of work, with their types. */
const WORK_COLUMNS = [
  ['date', 'date'],
  ['sign', 'integer'],
  ['is_settled', 'boolean'],
  ['is_correction', 'boolean'],
  ['entry_id', 'bigint'],
  ['source_id', 'uuid'],
  ['shipment_id', 'uuid'],
  ['client_id', 'uuid'],
  ['zone_id', 'uuid'],
  ['route_id', 'uuid'],
  ['outcome', 'text'],
  ['price_number', 'text'],
  ['reversed_number', 'text'],
  ['address_key', 'text'],
  ...CARGO_COLUMNS.map(name => [name, 'numeric']),
];
export const WORK_DEFINITION = WORK_COLUMNS.map(column =>
  column.join(' '),
).join();

export const IS_COMPLETED = `outcome = ANY('{${COMPLETED_OUTCOMES.join()}}')`;

const ENTRY_COLUMNS = `
  outcome, creation_order AS entry_id, coalesce(proof_id, handover_item_id) AS source_id, shipment_id,
  client_id, zone_id, route_id, date, address_key, reversed_number, settlement_id IS NOT NULL AS is_settled,
  CASE WHEN reversed_number IS NOT NULL THEN reversed_number
       WHEN settlement_id IS NULL THEN ''
       ELSE (SELECT number FROM settlements WHERE company_id = $1 AND id = settlement_id)
  END AS price_number`;

/**
 * Returns a query of the work in the ledger entries that meet `condition`. A row is a whole shipment with a `sign`,
 * because a band or a minimum cannot price a difference. So a correction gives two: less what the shipment was, plus what it is.
 */
export function buildLedgerWork(condition: string): string {
  return `
    SELECT ${ENTRY_COLUMNS}, false AS is_correction, stop_count AS sign,
           ${CARGO_COLUMNS.map(name => `abs(${name})::numeric AS ${name}`).join()}
    FROM work_entries
    WHERE company_id = $1 AND stop_count <> 0 AND ${condition}
    UNION ALL
    SELECT ${ENTRY_COLUMNS}, version.*
    FROM work_entries entry, LATERAL (
      SELECT sum(stop_count) > 0 AS is_correction, sign,
             ${CARGO_COLUMNS.map(name => `sum(${name}) FILTER (WHERE creation_order <= last_order)::numeric`).join()}
      FROM work_entries, (VALUES (-1, entry.creation_order - 1), (1, entry.creation_order)) AS side (sign, last_order)
      WHERE company_id = $1 AND shipment_id = entry.shipment_id AND party_id = entry.party_id
        AND coalesce(proof_id, handover_item_id) = coalesce(entry.proof_id, entry.handover_item_id)
      GROUP BY sign
    ) AS version
    WHERE company_id = $1 AND stop_count = 0 AND charge_id IS NULL AND ${condition}`;
}

/** Returns the `WorkKind` of a row of work. A void takes in the corrections that are not settled yet. */
export function buildWorkKind(periodFrom: string): string {
  return `CASE WHEN reversed_number IS NOT NULL THEN CASE WHEN is_correction THEN 'correction' ELSE 'reversal' END
               WHEN date < ${periodFrom} THEN 'prior'
               ELSE 'period' END`;
}

/** Selects where each price list of `work` can change its answer. Weights have three decimals, so a band starts 0.001 above its bound. */
function buildPriceLists(rates: string): string {
  function buildSortedValues(array: string): string {
    return `ARRAY(
      SELECT DISTINCT value FROM ${rates} AS rate, unnest(${array}) AS value WHERE value IS NOT NULL ORDER BY value)`;
  }

  return `
    SELECT price_number, row_number() OVER ()::int AS list_index,
           ${buildSortedValues('ARRAY[effective_from, effective_to + 1]')} AS date_bounds,
           ${buildSortedValues('ARRAY[min_weight_lb + 0.001, max_weight_lb + 0.001]')} AS weight_bounds,
           ${buildSortedValues('zone_ids')} AS zone_ids,
           ${buildSortedValues('ARRAY[for_client_id]')} AS client_ids
    FROM (SELECT DISTINCT price_number FROM work) AS list`;
}

/** Groups the work that no rate tells apart, so that rates are matched once per group and not once per shipment. */
const SELECT_GROUPS = `
  SELECT array_agg(member) AS members
  FROM (
    SELECT ROW(${WORK_COLUMNS.map(([name]) => name).join()}) AS member, (
      SELECT ARRAY[
        list_index, array_position('{${WORK_OUTCOMES.join()}}', outcome),
        array_position(zone_ids, zone_id), array_position(client_ids, client_id),
        width_bucket(date, date_bounds), width_bucket(weight_lb, weight_bounds)]
      FROM price_list WHERE price_number = work.price_number
    ) AS group_key
    FROM work
    OFFSET 0
  ) AS keyed_work
  GROUP BY group_key`;

const RATE_BASIS = `CASE unit ${RATE_UNITS.map(unit => `WHEN '${unit}' THEN '${getRateBasis(unit)}'`).join(' ')} END`;

const RATES_BY_UNIT = RATE_UNITS.map(
  unit => `
    min(id) FILTER (WHERE unit = '${unit}') AS ${unit}_rate_id,
    min(amount) FILTER (WHERE unit = '${unit}') AS ${unit}_rate,
    min(coalesce(included_quantity, 0)) FILTER (WHERE unit = '${unit}') AS ${unit}_included`,
).join();

/** Selects one row with the rate of each unit that applies to `first_member`. */
function buildMatchedRates(rates: string): string {
  return `
    SELECT count(*) > 0 AS is_rated, array_agg(id) AS rate_ids, ${RATES_BY_UNIT}
    FROM (
      SELECT DISTINCT ON (${RATE_BASIS}) *
      FROM ${rates} AS rate
      WHERE ${buildRateMatch('first_member')}
      ORDER BY ${RATE_BASIS}, ${MOST_SPECIFIC_FIRST}
    ) AS rate`;
}

const CHARGED_QUANTITIES = Object.entries(OWN_QUANTITIES)
  .map(
    ([unit, quantity]) =>
      `greatest(${quantity} - ${unit}_included, 0) AS ${unit}_quantity`,
  )
  .join();

const OWN_CHARGES = OWN_UNITS.map(
  unit => `coalesce(${unit}_quantity * ${unit}_rate, 0)`,
).join(' + ');

/**
 * Returns the common table expressions that end in `priced`: each row of one party's `workQuery`, with `<unit>_rate_id`,
 * `<unit>_rate` and `<unit>_quantity`, its `own_charges` and the `top_up` to its minimum. None of them has the row's sign.
 * A remainder counts no package, and gets no second minimum.
 */
export function buildPricedWork(partyId: string, workQuery: string): string {
  const rates = buildRates(partyId, 'price_number');
  // OFFSET 0 keeps a subquery from being inlined, which would compute its columns again at each use.
  return `
    work AS NOT MATERIALIZED (${workQuery}),
    price_list AS MATERIALIZED (${buildPriceLists(rates)}),
    rated_group AS MATERIALIZED (
      SELECT ${IS_COMPLETED} AS is_completed, matched_rates.*, terms.*,
             CASE WHEN price_number <> '' THEN ARRAY(SELECT unit FROM ${rates} AS rate) END AS settled_units, members
      FROM (${SELECT_GROUPS}) AS work_group,
           unnest(members[1:1]) AS first_member (${WORK_DEFINITION}),
           LATERAL (${buildMatchedRates(rates)}) AS matched_rates,
           LATERAL ${buildTerms(partyId, 'price_number')} AS terms
    ),
    priced AS NOT MATERIALIZED (
      SELECT *, CASE WHEN is_completed AND package_count > 0 THEN greatest(minimum - own_charges, 0) ELSE 0 END AS top_up
      FROM rated_group, LATERAL (
        SELECT *, ${OWN_CHARGES} AS own_charges
        FROM (SELECT *, ${CHARGED_QUANTITIES} FROM unnest(members) AS member (${WORK_DEFINITION}) OFFSET 0) AS member
        OFFSET 0
      ) AS member
    )`;
}
