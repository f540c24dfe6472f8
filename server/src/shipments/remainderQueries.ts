import type {Proof, ShipmentDetail} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

/** Makes a new shipment the remainder of `proof`. Its zone is as fixed as that of the proof's shipment. */
export function updateRemainderOrigin(
  {db, companyId}: CompanyScope,
  remainderId: string,
  proof: Pick<Proof, 'id' | 'shipmentId'>,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE shipments
     SET split_proof_id = $3, (remainder_of_id, chosen_zone_id, file_zone_id) = (
       SELECT coalesce(remainder_of_id, id), chosen_zone_id, file_zone_id FROM shipments WHERE company_id = $1 AND id = $4)
     WHERE company_id = $1 AND id = $2`,
    [companyId, remainderId, proof.id, proof.shipmentId],
  );
}

export function listRemainders(
  {db, companyId}: CompanyScope,
  proofIds: string[],
): Promise<ShipmentDetail['remainders']> {
  return queryRows(
    db,
    `SELECT id, client_id, tracking_code, state, box_count FROM shipments
     WHERE company_id = $1 AND split_proof_id IS NOT NULL AND split_proof_id = ANY($2)
     ORDER BY tracking_code`,
    [companyId, proofIds],
  );
}
