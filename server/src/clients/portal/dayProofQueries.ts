import type {Proof} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {queryFilteredRows} from '../../platform/db/query.ts';
import {buildStartOfDay} from '../../shipments/shipmentConditions.ts';

export interface DayProof {
  /** The id of the proof or of the handover. */
  id: string;
  kind: Proof['kind'] | 'handover';
  /** For a handover, the first of the client's shipments. */
  shipmentId: string;
  trackingCode: string;
  occurredAt: string;
}

/** Returns the valid proofs and handovers of a client's shipments on a local date, in order of time. */
export function listDayProofs(
  {db, company}: RequestContext,
  clientId: string,
  date: string,
): Promise<DayProof[]> {
  const startOfDay = buildStartOfDay('$3', '$4');
  const endOfDay = buildStartOfDay('($3::date + 1)', '$4');
  return queryFilteredRows(
    db,
    `SELECT proofs.id, kind, shipment_id, tracking_code, occurred_at
     FROM proofs
     JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
     WHERE proofs.company_id = $1 AND shipments.client_id = $2 AND status = 'applied'
       AND occurred_at >= ${startOfDay} AND occurred_at < ${endOfDay}
     UNION ALL (
       SELECT DISTINCT ON (handovers.id) handovers.id, 'handover', shipment_id, shipments.tracking_code, at
       FROM handovers
       JOIN handover_items ON handover_items.company_id = $1 AND handover_id = handovers.id
       JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
       WHERE handovers.company_id = $1 AND shipments.client_id = $2 AND NOT is_voided AND at >= ${startOfDay} AND at < ${endOfDay}
       ORDER BY handovers.id, shipments.tracking_code)
     ORDER BY occurred_at, tracking_code`,
    [company.id, clientId, date, company.timeZone],
  );
}
