import {IS_COMPLETED} from '@tramo/server/billing/work/workQueries.ts';
import {queryRows, type Database} from '@tramo/server/platform/db/query.ts';

/** A line of such a party counts only some of the stops of its dates. */
const SELECT_PARTIES_WITH_CONDITIONS = `
  SELECT party_id FROM settlements, jsonb_array_elements(settled_rates) AS rate
  WHERE rate -> 'outcomes' <> '["delivered", "picked", "counter"]'
     OR NOT rate @> '{"zoneIds": null, "clientId": null, "minWeightLb": null, "maxWeightLb": null, "includedQuantity": null}'`;

/** Each statement returns one `violation` per record that breaks an invariant. */
const CHECKS = [
  // Settled and unsettled together, less reversals, an applied proof counts once per party and any other never.
  // The item of a counter handover stands for a proof, and counts for its client only.
  `SELECT format('Proof %s counts %s times too many for party %s', proof_id, sum(sign), party_id) AS violation
   FROM (
     SELECT coalesce(proof_id, handover_item_id) AS proof_id, party_id, stop_count AS sign FROM work_entries
     WHERE ${IS_COMPLETED}
     UNION ALL
     SELECT items.id, client_id, -1
     FROM handover_items items
     JOIN handovers ON (handovers.company_id, handovers.id) = (items.company_id, items.handover_id)
     JOIN shipments ON (shipments.company_id, shipments.id) = (items.company_id, items.shipment_id)
     WHERE recipient_type = 'customer' AND NOT is_voided
     UNION ALL
     SELECT proofs.id, unnest(ARRAY[client_id, driver_id]), -1
     FROM proofs
     JOIN shipments ON (shipments.company_id, shipments.id) = (proofs.company_id, proofs.shipment_id)
     JOIN stops ON (stops.company_id, stops.id) = (proofs.company_id, proofs.stop_id)
     JOIN routes ON (routes.company_id, routes.id) = (stops.company_id, stops.route_id)
     WHERE proofs.status = 'applied' AND proofs.kind <> 'failed'
   ) AS entry
   GROUP BY proof_id, party_id
   HAVING sum(sign) <> 0`,

  `SELECT format('Settlement %s has total=%s, which is not the sum of its lines', id, total) AS violation
   FROM settlements
   WHERE total <> (SELECT coalesce(sum(amount), 0) FROM jsonb_to_recordset(lines) AS line (amount numeric))`,

  `SELECT format('Line %s of settlement %s has qty=%s, but its stops have %s', line.id, settlements.id, qty, work_qty)
            AS violation
   FROM settlements,
     jsonb_to_recordset(lines)
       AS line (id text, kind text, unit text, qty numeric, "dateFrom" date, "dateTo" date, "reversedNumber" text),
     LATERAL (
       SELECT sum(CASE unit WHEN 'box' THEN box_count WHEN 'lb' THEN weight_lb WHEN 'ft3' THEN volume_ft3
                            WHEN 'kg' THEN weight_kg WHEN 'm3' THEN volume_m3 WHEN 'package' THEN package_count ELSE stop_count END)
       FROM work_entries
       WHERE company_id = settlements.company_id AND settlement_id = settlements.id
         AND date BETWEEN "dateFrom" AND "dateTo" AND ${IS_COMPLETED}
         AND reversed_number IS NOT DISTINCT FROM "reversedNumber"
         AND (reversed_number IS NULL OR (kind = 'reversal') = EXISTS (
           SELECT FROM work_entries reversal
           WHERE reversal.shipment_id = work_entries.shipment_id AND reversal.settlement_id = settlements.id
             AND reversal.reversed_number = work_entries.reversed_number AND reversal.stop_count = -1 AND ${IS_COMPLETED}))
     ) AS work (work_qty)
   WHERE unit IN ('package', 'stop', 'box', 'lb', 'kg', 'ft3', 'm3') AND qty IS DISTINCT FROM work_qty
     AND party_id NOT IN (${SELECT_PARTIES_WITH_CONDITIONS})`,

  `SELECT format('The subtotals of settlement %s do not add up to its lines', id) AS violation
   FROM settlements
   WHERE (SELECT coalesce(sum(amount), 0) FROM work_subtotals WHERE settlement_id = settlements.id) <> (
     SELECT coalesce(sum(amount), 0) FROM jsonb_to_recordset(lines) AS line (kind text, amount numeric)
     WHERE kind NOT IN ('tax', 'adjustment'))`,

  `SELECT format('Party %s is charged qty=%s of unit=%s, more than it worked', party_id, sum(qty), unit) AS violation
   FROM settlements, jsonb_to_recordset(lines) AS line (unit text, qty numeric)
   WHERE unit IN ('day', 'route')
   GROUP BY party_id, unit
   HAVING sum(qty) > (
     SELECT CASE unit WHEN 'day' THEN count(DISTINCT date) ELSE count(DISTINCT route_id) END
     FROM work_entries WHERE party_id = settlements.party_id AND settlement_id IS NOT NULL
   )`,
];

/** Describes all work, in any company, that is billed or paid twice or not at all. A consistent database gives none. */
export async function findSettlementViolations(
  db: Database,
): Promise<string[]> {
  const rows = await queryRows<{violation: string}>(
    db,
    CHECKS.join(' UNION ALL '),
    [],
  );
  return rows.map(row => row.violation);
}
