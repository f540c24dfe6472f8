// The one place where a shipment meets its rates. Drafts, closes, stop lists, quotes and reports all build on it.
// It is SQL, so that a year of work is priced without a row of it reaching Node.
import {COMPLETED_OUTCOMES, getRateBasis, RATE_UNITS} from '@tramo/domain';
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

/** The columns of a row of work, with their types, besides `party_id`, `price_number` and `outcome`. */
const MEMBER_COLUMNS = [
  ['entry_id', 'bigint'],
  ['source_id', 'uuid'],
  ['shipment_id', 'uuid'],
  ['client_id', 'uuid'],
  ['zone_id', 'uuid'],
  ['route_id', 'uuid'],
  ['date', 'date'],
  ['sign', 'integer'],
  ['is_settled', 'boolean'],
  ['is_correction', 'boolean'],
  ['reversed_number', 'text'],
  ['address_key', 'text'],
  ...CARGO_COLUMNS.map(name => [name, 'numeric']),
];
const MEMBER_DEFINITION = MEMBER_COLUMNS.map(column => column.join(' ')).join();

/** The column definition list of a row of work. */
export const WORK_DEFINITION = `party_id uuid, price_number text, outcome text, ${MEMBER_DEFINITION}`;

export const IS_COMPLETED = `outcome = ANY('{${COMPLETED_OUTCOMES.join()}}')`;

const ENTRY_COLUMNS = `
  party_id, outcome, creation_order AS entry_id, coalesce(proof_id, handover_item_id) AS source_id, shipment_id,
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

/** Returns the sorted, distinct elements of `array`, an expression over each rate of the row `list`. */
function buildRateValues(array: string): string {
  return `ARRAY(
    SELECT DISTINCT value FROM ${buildRates('list.party_id', 'list.price_number')} AS rate, unnest(${array}) AS value
    WHERE value IS NOT NULL ORDER BY value)`;
}

/** Where each price list can change its answer. Weights have three decimals, so a band starts 0.001 above its bound. */
const SELECT_PRICE_LISTS = `
  SELECT party_id, price_number,
         ${buildRateValues('ARRAY[effective_from, effective_to + 1]')} AS date_bounds,
         ${buildRateValues('ARRAY[min_weight_lb + 0.001, max_weight_lb + 0.001]')} AS weight_bounds,
         ${buildRateValues('zone_ids || for_client_id')} AS named_ids
  FROM (SELECT DISTINCT party_id, price_number FROM work) AS list`;

/** Groups the work that no rate tells apart, so that rates are matched once per group and not once per shipment. */
const SELECT_GROUPS = `
  SELECT party_id, price_number, outcome,
         CASE WHEN client_id = ANY(named_ids) THEN client_id END AS client_id,
         CASE WHEN zone_id = ANY(named_ids) THEN zone_id END AS zone_id,
         min(date) AS date, min(weight_lb) AS weight_lb,
         array_agg(ROW(${MEMBER_COLUMNS.map(([name]) => name).join()})) AS members
  FROM work JOIN price_list USING (party_id, price_number)
  GROUP BY 1, 2, 3, 4, 5, width_bucket(date, date_bounds), width_bucket(weight_lb, weight_bounds)`;

const RATE_BASIS = `CASE unit ${RATE_UNITS.map(unit => `WHEN '${unit}' THEN '${getRateBasis(unit)}'`).join(' ')} END`;

const GROUP_RATES = buildRates(
  'work_group.party_id',
  'work_group.price_number',
);

/** One row with the rate of each unit that applies to `work_group`. */
const SELECT_MATCHED_RATES = `
  SELECT count(*) > 0 AS is_rated, array_agg(id) AS rate_ids,
         ${RATE_UNITS.map(
           unit => `
             min(id) FILTER (WHERE unit = '${unit}') AS ${unit}_rate_id,
             min(amount) FILTER (WHERE unit = '${unit}') AS ${unit}_rate,
             min(coalesce(included_quantity, 0)) FILTER (WHERE unit = '${unit}') AS ${unit}_included`,
         ).join()}
  FROM (
    SELECT DISTINCT ON (${RATE_BASIS}) *
    FROM ${GROUP_RATES} AS rate
    WHERE ${buildRateMatch('work_group')}
    ORDER BY ${RATE_BASIS}, ${MOST_SPECIFIC_FIRST}
  ) AS rate`;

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
 * Returns the common table expressions that end in `priced`: each row of `workQuery`, with `<unit>_rate_id`,
 * `<unit>_rate` and `<unit>_quantity`, its `own_charges` and the `top_up` to its minimum. None of them has the row's sign.
 * A remainder counts no package, and gets no second minimum.
 */
export function buildPricedWork(workQuery: string): string {
  return `
    work AS MATERIALIZED (${workQuery}),
    price_list AS MATERIALIZED (${SELECT_PRICE_LISTS}),
    rated_group AS MATERIALIZED (
      SELECT party_id, price_number, outcome, ${IS_COMPLETED} AS is_completed, matched_rates.*, terms.*,
             ARRAY(SELECT unit FROM ${GROUP_RATES} AS rate WHERE price_number <> '') AS settled_units, members
      FROM (${SELECT_GROUPS}) AS work_group,
           LATERAL (${SELECT_MATCHED_RATES}) AS matched_rates,
           LATERAL ${buildTerms('work_group.party_id', 'work_group.price_number')} AS terms
    ),
    priced AS NOT MATERIALIZED (
      SELECT *, CASE WHEN is_completed AND package_count > 0 THEN greatest(minimum - own_charges, 0) ELSE 0 END AS top_up
      FROM rated_group, unnest(members) AS member (${MEMBER_DEFINITION}),
           LATERAL (SELECT ${CHARGED_QUANTITIES}) AS quantities,
           LATERAL (SELECT ${OWN_CHARGES} AS own_charges) AS charges
    )`;
}
