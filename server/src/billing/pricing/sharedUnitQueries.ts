// A day, a route and an address are shared by several stops, and each is charged once.
import {buildLedgerWork} from './pricedWorkQueries.ts';

/** What tells two units of a party apart. Work at the counter is on no route, so its addresses are shared within the day. */
const UNIT_IDENTITIES = {
  address: 'concat(date, route_id, address_key)',
  route: 'route_id',
  day: 'date',
};
type SharedUnit = keyof typeof UNIT_IDENTITIES;
export const SHARED_UNITS = Object.keys(UNIT_IDENTITIES) as SharedUnit[];

/** True when a row of `priced` counts toward a unit. One that was settled without any such rate is not charged later. */
function buildUnitCondition(unit: SharedUnit): string {
  return `(${unit}_rate_id IS NOT NULL OR (is_completed AND '${unit}' <> ALL(settled_units)))`;
}

/** Returns the key of the unit that a row of `priced` counts toward, or else null. */
export function buildUnitKey(unit: SharedUnit): string {
  return `CASE WHEN ${buildUnitCondition(unit)} THEN ${UNIT_IDENTITIES[unit]} || '${unit}' END`;
}

/** Returns a query of the party's unsettled work that meets `condition`, and of the settled work whose units it may share. */
export function buildOpenWork(partyId: string, condition: string): string {
  const settledWork = buildLedgerWork(
    'settlement_id = settled_date.closed_id AND date = settled_date.late_date',
  );
  const isClosed = `company_id = $1 AND party_id = ${partyId} AND state = 'closed'`;
  // The work of a date is in the settlement of its period or in a later one.
  return `
    ${buildLedgerWork(condition)}
    UNION ALL
    SELECT settled_work.*
    FROM (
      SELECT id AS closed_id, date AS late_date
      FROM settlements, (
        SELECT DISTINCT date FROM work_entries
        WHERE company_id = $1 AND ${condition} AND date <= (SELECT max(period_to) FROM settlements WHERE ${isClosed})
      ) AS open_date
      WHERE ${isClosed} AND period_to >= date
    ) AS settled_date, LATERAL (${settledWork}) AS settled_work`;
}

/** Selects each rate that a stop of a unit has, with the net count of those stops. */
function buildCandidates(unit: SharedUnit): string {
  return `
    SELECT (${UNIT_IDENTITIES[unit]} || '${unit}') COLLATE "C" AS key, price_number, is_completed, ${unit}_rate_id AS rate_id,
           coalesce(min(${unit}_rate), 0) AS rate, min(surcharge_factor) AS surcharge_factor, min(date) AS date,
           sum(sign) AS stop_count, sum(sign * is_settled::int) AS settled_stop_count,
           count(*) FILTER (WHERE NOT is_settled) AS open_row_count
    FROM priced
    WHERE ${buildUnitCondition(unit)}
    GROUP BY ${UNIT_IDENTITIES[unit]}, price_number, is_completed, rate_id`;
}

/** Selects the rate of each unit: a completed stop's before any other, then the first that was settled, then the highest. */
function buildUnitRates(stopCount: string, quantity: number): string {
  return `(
    SELECT DISTINCT ON (key) *, ${quantity} AS quantity
    FROM unit_candidate
    WHERE key IS NOT NULL AND ${stopCount} > 0
    ORDER BY key, is_completed DESC, nullif(price_number, '') COLLATE natural_order, rate DESC, rate_id)`;
}

/**
 * Follows `buildPricedWork`, and ends in `shared_charge`: each unit as it stands, less the unit as it was settled.
 * So a unit is added by its first stop, and reversed with its last.
 */
export const SHARED_CHARGES = `
  unit_candidate AS MATERIALIZED (${SHARED_UNITS.map(buildCandidates).join(' UNION ALL ')}),
  shared_charge AS (
    SELECT key, date, rate_id, rate, surcharge_factor, quantity,
           nullif(price_number, '') AS reversed_number, quantity > 0 AS is_correction
    FROM (
      SELECT *, (sum(quantity) OVER by_key, sum(quantity * rate) OVER by_key) <> (0, 0) AS has_changed
      FROM (${buildUnitRates('stop_count', 1)} UNION ALL ${buildUnitRates('settled_stop_count', -1)}) AS unit_rate
      WINDOW by_key AS (PARTITION BY key)
    ) AS unit_rate
    WHERE has_changed AND rate_id IS NOT NULL
  )`;
