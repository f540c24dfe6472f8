const IS_ELECTRONIC = "method IN ('card', 'transfer')";

/** Each statement selects the ids of the records of company $1 that break its invariant. */
export const CASH_VIOLATION_QUERIES = {
  // An entry without a driver is the office's own cash, so it counts with the deposits.
  'money collected is held, deposited, taken at the counter, deducted or paid electronically': `
    SELECT company_id FROM cash_entries entry WHERE company_id = $1
    GROUP BY company_id, currency
    HAVING coalesce(sum(amount) FILTER (WHERE type IN ('collection', 'refund')), 0) <>
      (SELECT coalesce(sum(amount), 0) FROM cash_balances WHERE company_id = $1 AND currency = entry.currency)
      - coalesce(sum(amount) FILTER (WHERE type IN ('deposit', 'deposit_reversal', 'deduction')), 0)
      + coalesce(sum(amount) FILTER (WHERE driver_id IS NULL OR ${IS_ELECTRONIC}), 0)`,

  'the payment of a proof in any status is in the ledger of its driver': `
    SELECT proofs.id FROM proofs
    JOIN stops ON stops.company_id = $1 AND stops.id = stop_id
    JOIN routes ON routes.company_id = $1 AND routes.id = route_id
    WHERE proofs.company_id = $1 AND payment IS NOT NULL AND NOT EXISTS (
      SELECT FROM cash_entries
      WHERE company_id = $1 AND proof_id = proofs.id AND driver_id = routes.driver_id
        AND method = payment ->> 'method' AND amount = (payment ->> 'amount')::numeric)`,

  'the collected amount of a shipment is the sum of its cash entries': `
    SELECT id FROM shipments
    WHERE company_id = $1 AND collected_amount IS DISTINCT FROM
      (SELECT nullif(sum(amount), 0) FROM cash_entries WHERE company_id = $1 AND shipment_id = shipments.id)`,

  'an unsettled collection names the client of its shipment': `
    SELECT id FROM cash_entries entry
    WHERE company_id = $1 AND type = 'collection' AND settlement_id IS NULL
      AND client_id <> (SELECT client_id FROM shipments WHERE company_id = $1 AND id = entry.shipment_id)`,

  'a closed settlement states the cash entries that it settled': `
    SELECT id FROM settlements
    WHERE company_id = $1 AND state = 'closed'
      AND (SELECT coalesce(sum(amount), 0) FROM cash_entries WHERE company_id = $1 AND settlement_id = settlements.id) <> (
        SELECT coalesce(sum((line ->> 'amount')::numeric), 0)
        FROM jsonb_array_elements(
          collection_totals || jsonb_path_query_array(adjustments, '$[*] ? (@.isCashDeduction == true)')) AS line)`,
};
