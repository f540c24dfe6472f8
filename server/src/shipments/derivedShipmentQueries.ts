import type {CompanyScope} from '../platform/context.ts';
import {queryFilteredRows} from '../platform/db/query.ts';

/** Returns the remainders and the pickup deliveries that took boxes from `sourceIds`, and have the client of their source. */
export async function listDerivedShipmentIds(
  {db, companyId}: CompanyScope,
  sourceIds: string[],
): Promise<string[]> {
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT id
     FROM (
       SELECT id, client_id, pickup_id AS source_id FROM shipments WHERE company_id = $1 AND pickup_id = ANY($2)
       UNION ALL
       SELECT shipments.id, client_id, shipment_id
       FROM proofs
       JOIN shipments ON shipments.company_id = $1 AND split_proof_id = proofs.id
       WHERE proofs.company_id = $1 AND shipment_id = ANY($2)
     ) AS derived
     WHERE client_id = (SELECT client_id FROM shipments WHERE company_id = $1 AND id = source_id)`,
    [companyId, sourceIds],
  );
  return rows.map(row => row.id);
}
