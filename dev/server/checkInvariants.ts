import {ERASED_TEXT} from '@tramo/domain';
import type {CompanyScope} from '@tramo/server/platform/context.ts';
import {queryRows} from '@tramo/server/platform/db/query.ts';
import {CASH_VIOLATION_QUERIES} from './cashInvariants.ts';

const IS_APPLIED_SUCCESS =
  "proofs.status = 'applied' AND proofs.kind <> 'failed'";
const IS_COUNTER_DELIVERY = `NOT is_voided AND handover_id IN (
  SELECT id FROM handovers WHERE company_id = $1 AND recipient_type = 'customer')`;

/** Returns a condition on `shipments`: one of its rows in `table` meets `condition`. */
function hasRow(
  table: 'boxes' | 'stops' | 'proofs' | 'handover_items',
  condition: string,
): string {
  return `EXISTS (SELECT FROM ${table} WHERE company_id = $1 AND shipment_id = shipments.id AND ${condition})`;
}

function selectShipments(condition: string): string {
  return `SELECT id FROM shipments WHERE company_id = $1 AND (${condition})`;
}

/** Each statement selects the ids of the records of company $1 that break its invariant, a sentence of docs/business-rules.md. */
const VIOLATION_QUERIES = {
  ...CASH_VIOLATION_QUERIES,

  'a shipment has at most one pending stop': `
    SELECT shipment_id FROM stops WHERE company_id = $1 AND state = 'pending' GROUP BY shipment_id HAVING count(*) > 1`,

  // Receiving can finish a pickup before its proof completes the stop.
  'a shipment other than a received pickup has a pending stop exactly while it is on a route':
    selectShipments(`
    NOT (type = 'pickup' AND state = 'received')
    AND (state IN ('routed', 'loaded', 'out')) <> ${hasRow('stops', "state = 'pending'")}`),

  'a pending stop of a closed route awaits review': `
    SELECT stops.id FROM stops
    JOIN routes ON routes.company_id = $1 AND routes.id = route_id
    WHERE stops.company_id = $1 AND stops.state = 'pending' AND routes.state = 'closed' AND NOT EXISTS (
      SELECT FROM proofs WHERE company_id = $1 AND shipment_id = stops.shipment_id AND status = 'pending_review')`,

  'a shipment on a route is out exactly when its stop has departed':
    selectShipments(`
    state IN ('routed', 'loaded', 'out')
    AND (state = 'out') <> ${hasRow('stops', "state = 'pending' AND dispatched_at IS NOT NULL")}`),

  'only an unloaded delivery waits on a dispatched route': selectShipments(`
    (type = 'pickup' OR state <> 'routed') AND ${hasRow(
      'stops',
      "state = 'pending' AND dispatched_at IS NULL AND route_id IN (SELECT id FROM routes WHERE company_id = $1 AND state = 'dispatched')",
    )}`),

  'a learned pin comes from an applied success': `
    SELECT proof_id FROM learned_pins WHERE company_id = $1 AND NOT EXISTS (
      SELECT FROM proofs WHERE company_id = $1 AND id = proof_id AND ${IS_APPLIED_SUCCESS} AND lat = learned_pins.lat)`,

  'the learned pin of a shipment is a street pin from an applied success':
    selectShipments(`
    pin_proof_id IS NOT NULL AND (precision <> 'street' OR NOT EXISTS (
      SELECT FROM proofs WHERE company_id = $1 AND id = pin_proof_id AND ${IS_APPLIED_SUCCESS}))`),

  'the stops of a route differ in their visit order': `
    SELECT route_id FROM stops WHERE company_id = $1 GROUP BY route_id, coalesce(visit_order, seq) HAVING count(*) > 1`,

  'a driver is told of each departed stop that leaves the route': `
    SELECT id FROM stops
    WHERE company_id = $1 AND dispatched_at IS NOT NULL AND state IN ('transferred', 'canceled') AND NOT EXISTS (
      SELECT FROM notifications
      WHERE company_id = $1 AND route_id = stops.route_id
        AND type IN ('stops_transferred_out', 'stop_canceled', 'stop_rescheduled', 'stop_completed', 'proof_voided')
        AND notifications.stops @> jsonb_build_array(jsonb_build_object('id', stops.id)))`,

  'a pickup that is listed without a proof is received, and has no applied success':
    selectShipments(`
    lacks_proof AND (state <> 'received' OR ${hasRow('proofs', IS_APPLIED_SUCCESS)})`),

  'a proof occurred between its dispatch and its upload': `
    SELECT proofs.id FROM proofs
    JOIN stops ON stops.company_id = $1 AND stops.id = stop_id
    WHERE proofs.company_id = $1 AND occurred_at NOT BETWEEN least(dispatched_at, uploaded_at) AND uploaded_at`,

  'an acknowledged proof is stored': `
    SELECT unnest($2::uuid[]) EXCEPT SELECT id FROM proofs WHERE company_id = $1`,

  'a stop is done exactly when it has an applied success': `
    SELECT id FROM stops
    WHERE company_id = $1 AND (state = 'done') <> EXISTS (
      SELECT FROM proofs WHERE company_id = $1 AND stop_id = stops.id AND ${IS_APPLIED_SUCCESS})`,

  'a delivery or an open pickup is completed exactly when it has either an applied success or a counter handover':
    selectShipments(`
    (type = 'delivery' OR is_open)
    AND (state IN ('delivered', 'picked'))::int
      <> ${hasRow('proofs', IS_APPLIED_SUCCESS)}::int + ${hasRow('handover_items', IS_COUNTER_DELIVERY)}::int`),

  'the handover of a delivery is recorded once, and for its client alone': `
    SELECT id FROM handover_items
    WHERE company_id = $1 AND ((type = 'delivery' AND NOT is_voided)::int, 0) <> (
      SELECT coalesce(sum(stop_count), 0), count(*) FILTER (WHERE party_id <> client_id) FROM work_entries
      WHERE company_id = $1 AND handover_item_id = handover_items.id)`,

  'a held shipment is open and on no route': selectShipments(
    `hold IS NOT NULL AND (NOT is_open OR ${hasRow('stops', "state = 'pending'")})`,
  ),

  'an applied proof is recorded once for its client and for its driver, and no other proof is': `
    SELECT proofs.id FROM proofs
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = proofs.shipment_id
    JOIN stops ON stops.company_id = $1 AND stops.id = stop_id
    JOIN routes ON routes.company_id = $1 AND routes.id = stops.route_id
    CROSS JOIN LATERAL (VALUES (shipments.client_id), (routes.driver_id)) AS party (id)
    WHERE proofs.company_id = $1 AND (proofs.status = 'applied')::int <> (
      SELECT coalesce(sum(stop_count), 0) FROM work_entries
      WHERE company_id = $1 AND shipment_id = shipments.id AND proof_id = proofs.id
        -- A settled failure stays with the client that the shipment had then.
        AND party.id = CASE WHEN outcome = 'failed' AND party_id = client_id THEN shipments.client_id ELSE party_id END)`,

  'completed work has the quantities of its shipment, or the boxes collected while their count is in review':
    selectShipments(`EXISTS (
    SELECT FROM work_entries WHERE company_id = $1 AND shipment_id = shipments.id AND outcome NOT IN ('failed', 'returned')
    GROUP BY proof_id, party_id
    HAVING (sum(box_count), sum(weight_lb), sum(volume_ft3)) <> (
      sum(stop_count) * coalesce((
        SELECT nullif(jsonb_array_length(picked_boxes), 0) FROM proofs
        WHERE company_id = $1 AND id = proof_id AND needs_box_review
      ), shipments.box_count),
      sum(stop_count) * shipments.weight_lb, sum(stop_count) * shipments.volume_ft3))`),

  'a one-off charge is recorded at most once: always with completed work, and never after it is deleted': `
    SELECT id FROM shipment_charges charge, LATERAL (
      SELECT coalesce(sum(charge_amount) FILTER (WHERE charge_id = charge.id), 0) AS recorded_amount,
             sum(stop_count) FILTER (WHERE outcome NOT IN ('failed', 'returned')) > 0 AS is_completed
      FROM work_entries
      WHERE company_id = $1 AND shipment_id = charge.shipment_id AND (party_id = client_id) = (party_type = 'client')
    ) AS work
    WHERE company_id = $1 AND CASE WHEN is_removed THEN recorded_amount <> 0
                                   WHEN is_completed THEN recorded_amount <> amount
                                   ELSE recorded_amount NOT IN (0, amount) END`,

  'a remainder counts no package, and any other shipment one per stop':
    selectShipments(`EXISTS (
    SELECT FROM work_entries
    WHERE company_id = $1 AND shipment_id = shipments.id AND outcome <> 'returned'
      AND package_count <> stop_count * (remainder_of_id IS NULL)::int)`),

  'a shipment has no box that its applied proof left undelivered': `
    SELECT id FROM proofs
    WHERE company_id = $1 AND ${IS_APPLIED_SUCCESS} AND EXISTS (
      SELECT FROM boxes
      WHERE company_id = $1 AND shipment_id = proofs.shipment_id
        AND undelivered_boxes @> jsonb_build_array(jsonb_build_object('boxId', boxes.id)))`,

  'an undone proof is voided and has no remainder': `
    SELECT id FROM proofs
    WHERE company_id = $1 AND undo_status = 'undone'
      AND (status <> 'voided' OR EXISTS (SELECT FROM shipments WHERE company_id = $1 AND split_proof_id = proofs.id))`,

  'a pickup stays received while its delivery is not canceled':
    selectShipments(`
    state <> 'received' AND EXISTS (
      SELECT FROM shipments delivery WHERE company_id = $1 AND pickup_id = shipments.id AND state <> 'canceled')`),

  'a failed shipment awaits the close or the review that returns it':
    selectShipments(`
    state = 'failed' AND NOT ${hasRow('proofs', "status = 'pending_review'")} AND NOT ${hasRow(
      'stops',
      "state = 'failed' AND route_id IN (SELECT id FROM routes WHERE company_id = $1 AND state = 'dispatched')",
    )}`),

  'a shipment that awaits a scan has a box to scan': selectShipments(`
    (state IN ('returned', 'picked') AND NOT ${hasRow('boxes', "state = 'on_vehicle'")})
    OR (state = 'manifested' AND NOT ${hasRow('boxes', "state = 'expected'")})`),

  'boxes are delivered exactly when their shipment is': selectShipments(
    hasRow('boxes', "(state = 'delivered') <> (shipments.state = 'delivered')"),
  ),

  // A check constraint ties `on_vehicle` to a driver.
  'a box that was received is no longer expected, and one in the warehouse was received': `
    SELECT id FROM boxes
    WHERE company_id = $1 AND state IN ('expected', 'in_warehouse') AND (state = 'expected') <> (received_at IS NULL)`,

  'the boxes of a delivery that is loaded or out are with the driver of its stop': `
    SELECT boxes.id FROM stops
    JOIN routes ON routes.company_id = $1 AND routes.id = route_id
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = stops.shipment_id
    JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
    WHERE stops.company_id = $1 AND stops.state = 'pending'
      AND shipments.type = 'delivery' AND (shipments.state IN ('loaded', 'out') OR loaded_at IS NOT NULL)
      AND (holder_driver_id, holder_route_id) IS DISTINCT FROM (routes.driver_id, routes.id)`,

  'an open delivery has no box that was written off or handed over':
    selectShipments(
      `is_open AND type = 'delivery' AND ${hasRow('boxes', "state IN ('written_off', 'handed_over')")}`,
    ),

  'unsettled work names the client of its shipment': selectShipments(`EXISTS (
    SELECT FROM work_entries
    WHERE company_id = $1 AND shipment_id = shipments.id AND settlement_id IS NULL AND reversed_number IS NULL
      AND client_id <> shipments.client_id)`),

  'no proof of an erased shipment has recipient data': selectShipments(
    `recipient_erased_at IS NOT NULL AND ${hasRow('proofs', "(erased_part IS DISTINCT FROM 'recipient' OR num_nonnulls(photo_id, signature_id, proofs.lat, note) > 0)")}`,
  ),

  'no open shipment has an erased recipient': selectShipments(
    `is_open AND (recipient_erased_at IS NOT NULL OR address_text = '${ERASED_TEXT}')`,
  ),

  'the last webhook about a shipment that its client no longer has is its removal': `
    SELECT id FROM (
      SELECT DISTINCT ON (webhook_id, shipment_id) id, webhook_id, type, (shipment ->> 'shipmentId')::uuid AS shipment_id
      FROM webhook_deliveries WHERE company_id = $1 AND shipment IS NOT NULL
      ORDER BY webhook_id, shipment_id, creation_order DESC
    ) AS last_delivery
    WHERE type <> 'shipment.removed' AND (SELECT client_id FROM webhooks WHERE company_id = $1 AND id = webhook_id)
      IS DISTINCT FROM (SELECT client_id FROM shipments WHERE company_id = $1 AND id = shipment_id)`,

  'a pending webhook delivery has a job': `
    SELECT id FROM webhook_deliveries WHERE company_id = $1 AND status = 'pending' AND webhook_id::text NOT IN (
      SELECT data ->> 'webhookId' FROM pgboss.job WHERE name = 'send-webhooks' AND state < 'completed')`,

  'the boxes of a shipment are numbered from 1 to its box count':
    selectShipments(`
    (box_count, box_count) <> (SELECT count(*), max(number) FROM boxes WHERE company_id = $1 AND shipment_id = shipments.id)`),

  'the first event of a shipment is its creation': selectShipments(`
    (SELECT type FROM shipment_events WHERE company_id = $1 AND shipment_id = shipments.id ORDER BY creation_order LIMIT 1)
      IS DISTINCT FROM 'manifested'`),
};

export const QUERIED_INVARIANTS = Object.keys(VIOLATION_QUERIES);

interface InvariantViolation {
  invariant: keyof typeof VIOLATION_QUERIES;
  id: string;
}

/**
 * Returns the company's records that break an invariant. It is one statement, so it reads a
 * consistent snapshot while commands are running.
 */
export function checkInvariants(
  {db, companyId}: CompanyScope,
  acknowledgedProofIds: string[] = [],
): Promise<InvariantViolation[]> {
  const statement = Object.entries(VIOLATION_QUERIES)
    .map(
      ([invariant, query]) =>
        `SELECT '${invariant}' AS invariant, id FROM (${query}) AS violation (id)`,
    )
    .join(' UNION ALL ');
  return queryRows(db, statement, [companyId, acknowledgedProofIds]);
}
