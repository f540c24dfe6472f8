import type {ProofPosition, Shipment} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryOptionalRow} from '../../platform/db/query.ts';

/** Returns where a driver last completed a stop at the address. A failure can be recorded from anywhere, so it does not count. */
export function findProofPosition(
  {db, companyId}: CompanyScope,
  {addressText, postalCode}: Shipment,
): Promise<ProofPosition | undefined> {
  return queryOptionalRow(
    db,
    `SELECT to_lat_lng(proofs.lat, proofs.lng) AS point, at
     FROM shipments
     JOIN proofs ON proofs.company_id = $1 AND shipment_id = shipments.id
     WHERE shipments.company_id = $1 AND NOT is_open
       AND fold_search_text(address_text) = fold_search_text($2) AND postal_code = $3
       AND status = 'applied' AND kind <> 'failed' AND proofs.lat IS NOT NULL
     ORDER BY uploaded_at DESC
     LIMIT 1`,
    [companyId, addressText, postalCode],
  );
}
