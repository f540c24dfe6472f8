import type {CompanyScope} from '../../platform/context.ts';
import {queryRow} from '../../platform/db/query.ts';

/** Returns true when a closed settlement of the client or the driver holds the shipment's applied proof. */
export async function isShipmentSettled(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<boolean> {
  const {isSettled} = await queryRow<{isSettled: boolean}>(
    db,
    `SELECT EXISTS (
       SELECT FROM proofs
       JOIN settled_work ON (settled_work.company_id, settled_work.proof_id) = (proofs.company_id, proofs.id)
       WHERE proofs.company_id = $1 AND proofs.shipment_id = $2 AND proofs.status = 'applied'
     ) AS is_settled`,
    [companyId, shipmentId],
  );
  return isSettled;
}
