import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryFilteredRows,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';

/** Each use of a photo or a signature as the evidence of a shipment. */
export const MEDIA_CITATIONS = `(
  SELECT company_id, photo_id AS media_id, shipment_id FROM proofs
  UNION ALL
  SELECT company_id, signature_id, shipment_id FROM proofs
  UNION ALL
  SELECT company_id, signature_id, shipment_id FROM handovers JOIN handover_items USING (company_id) WHERE handover_id = handovers.id
) citations`;

export async function listMediaIdsOfShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{mediaId: string}>(
    db,
    `SELECT DISTINCT media_id FROM ${MEDIA_CITATIONS} WHERE company_id = $1 AND shipment_id = ANY($2) AND media_id IS NOT NULL`,
    [companyId, shipmentIds],
  );
  return rows.map(row => row.mediaId);
}

export function deleteMediaCitations(
  {db, companyId}: CompanyScope,
  mediaIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `WITH unsigned_handovers AS (
       UPDATE handovers SET signature_id = NULL WHERE company_id = $1 AND signature_id = ANY($2)
     )
     UPDATE proofs
     SET erased_part = 'media',
         photo_id = CASE WHEN photo_id <> ALL($2) THEN photo_id END,
         signature_id = CASE WHEN signature_id <> ALL($2) THEN signature_id END
     WHERE company_id = $1 AND (photo_id = ANY($2) OR signature_id = ANY($2))`,
    [companyId, mediaIds],
  );
}

/** Returns the hashes of the deleted records. */
export async function deleteUncitedMedia(
  {db, companyId}: CompanyScope,
  mediaIds: string[],
): Promise<string[]> {
  const rows = await queryFilteredRows<{sha256: string}>(
    db,
    `DELETE FROM media
     WHERE company_id = $1 AND id = ANY($2)
       AND id NOT IN (SELECT media_id FROM ${MEDIA_CITATIONS} WHERE company_id = $1 AND media_id = ANY($2))
     RETURNING sha256`,
    [companyId, mediaIds],
  );
  return rows.map(row => row.sha256);
}

export function hasMediaWithHash(
  {db, companyId}: CompanyScope,
  sha256: string,
): Promise<boolean> {
  return queryValue(
    db,
    'SELECT EXISTS (SELECT FROM media WHERE company_id = $1 AND sha256 = $2)',
    [companyId, sha256],
  );
}
