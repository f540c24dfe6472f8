// A price list is named by a party and a `price_number`: '' for today's rates and terms, or else the number of the
// settlement that stored them. Each argument of these functions is an SQL expression.

/** Returns a subquery with the rates of a price list. Of two that a 1.0.0 close stored, the lower `position` applies. */
export function buildRates(partyId: string, priceNumber: string): string {
  return `(
    SELECT id::text, unit, amount, effective_from, effective_to, outcomes, zone_ids, min_weight_lb, max_weight_lb,
           for_client_id, included_quantity, 0 AS position
    FROM rates
    WHERE company_id = $1 AND party_id = ${partyId} AND ${priceNumber} = ''
    UNION ALL
    SELECT settled_rate.*
    FROM settlements, ROWS FROM (jsonb_to_recordset(settled_rates) AS (
      id text, unit text, amount numeric, "effectiveFrom" date, "effectiveTo" date, outcomes text[], "zoneIds" uuid[],
      "minWeightLb" numeric, "maxWeightLb" numeric, "clientId" uuid, "includedQuantity" numeric
    )) WITH ORDINALITY AS settled_rate
    WHERE company_id = $1 AND number = ${priceNumber} AND ${priceNumber} <> ''
  )`;
}

/** Returns a subquery of one row: the `minimum` of a price list, and the `surcharge_factor` that adds its surcharges. */
export function buildTerms(partyId: string, priceNumber: string): string {
  return `(
    SELECT min(minimum) AS minimum, 1 + coalesce(sum(percent), 0) * 0.01 AS surcharge_factor
    FROM (
      SELECT minimum_per_shipment, percentage_lines FROM party_terms
      WHERE company_id = $1 AND party_id = ${partyId} AND ${priceNumber} = ''
      UNION ALL
      SELECT (settled_terms ->> 'minimumPerShipment')::numeric, settled_terms -> 'percentageLines' FROM settlements
      WHERE company_id = $1 AND number = ${priceNumber} AND ${priceNumber} <> ''
    ) AS terms (minimum, percentage_lines)
    LEFT JOIN LATERAL jsonb_to_recordset(percentage_lines) AS line (kind text, percent numeric) ON kind = 'surcharge'
  )`;
}

/** Returns the condition that a row of `buildRates` matches the row `work`, whose weight is negative in a reversal. */
export function buildRateMatch(work: string): string {
  return `(
    ${work}.outcome = ANY(outcomes)
    AND (effective_from IS NULL OR ${work}.date >= effective_from)
    AND (effective_to IS NULL OR ${work}.date <= effective_to)
    AND (for_client_id IS NULL OR ${work}.client_id = for_client_id)
    AND (zone_ids IS NULL OR ${work}.zone_id = ANY(zone_ids))
    AND (min_weight_lb IS NULL OR abs(${work}.weight_lb) > min_weight_lb)
    AND (max_weight_lb IS NULL OR abs(${work}.weight_lb) <= max_weight_lb))`;
}

/** Sorts the rows of `buildRates` by descending `getSpecificity`. */
export const MOST_SPECIFIC_FIRST =
  'for_client_id IS NULL, zone_ids IS NULL, coalesce(min_weight_lb, max_weight_lb) IS NULL, position';
