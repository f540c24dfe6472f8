import type {RequestContext} from '../../platform/context.ts';
import {queryRows} from '../../platform/db/query.ts';
import {APPLIED_SUCCESS_CONDITION} from '../shipmentConditions.ts';

/** Times are `YYYY-MM-DD HH:MM` in the company's time zone. */
interface Outcome {
  stateTime: string;
  /** The time of the delivery, the pickup or the handover at the counter. */
  completionTime: string | null;
  receiverName: string | null;
  isLeftAtDoor: boolean;
  /** The driver of the completed stop, else of the pending one, else of the last failed one. */
  driverName: string | null;
}

/** Returns the outcomes by shipment id. */
export async function listOutcomes(
  {db, company}: RequestContext,
  shipmentIds: string[],
): Promise<Map<string, Outcome>> {
  const rows = await queryRows<Outcome & {id: string}>(
    db,
    `SELECT id, to_char(state_changed_at AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS state_time,
            to_char(coalesce(proof.occurred_at, handover.at) AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI') AS completion_time,
            coalesce(proof.receiver_name, handover.receiver_name) AS receiver_name,
            is_left_at_door IS TRUE AS is_left_at_door,
            CASE WHEN handover.at IS NULL THEN (
              SELECT (SELECT name FROM users WHERE id = (SELECT driver_id FROM routes WHERE company_id = $1 AND id = route_id))
              FROM stops
              WHERE company_id = $1 AND shipment_id = shipments.id AND state IN ('done', 'pending', 'failed')
              ORDER BY state = 'done' DESC, state = 'pending' DESC, creation_order DESC
              LIMIT 1
            ) END AS driver_name
     FROM shipments
     LEFT JOIN LATERAL (
       SELECT occurred_at, receiver_name, is_left_at_door FROM proofs
       WHERE company_id = $1 AND shipment_id = shipments.id AND ${APPLIED_SUCCESS_CONDITION}
       LIMIT 1
     ) proof ON true
     LEFT JOIN LATERAL (
       SELECT at, receiver_name FROM handover_items
       JOIN handovers ON handovers.company_id = $1 AND handovers.id = handover_id
       WHERE handover_items.company_id = $1 AND shipment_id = shipments.id AND NOT is_voided AND recipient_type = 'customer'
       LIMIT 1
     ) handover ON true
     WHERE company_id = $1 AND id = ANY($2)`,
    [company.id, shipmentIds, company.timeZone],
  );
  return new Map(rows.map(({id, ...outcome}) => [id, outcome]));
}
