import {getMediaId, requireRecord} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../../platform/context.ts';
import {executeStatement, queryOptionalRow} from '../../platform/db/query.ts';

interface MediaRecord {
  id: string;
  uploaderId: string;
  mediaType: string;
  sha256: string;
}

/** With `uploaderId`, another user's upload is reported as absent. */
export async function getMedia(
  {db, companyId}: CompanyScope,
  mediaId: string,
  uploaderId: string | null,
): Promise<MediaRecord> {
  const media = await queryOptionalRow<MediaRecord>(
    db,
    `SELECT id, uploader_id, media_type, sha256
     FROM media
     WHERE company_id = $1 AND id = $2 AND ($3::uuid IS NULL OR uploader_id = $3)`,
    [companyId, mediaId, uploaderId],
  );
  return requireRecord(media, 'media', mediaId);
}

/** Reports as absent an image that no valid proof or handover of the client's shipments cites. */
export async function getClientMedia(
  {db, companyId}: CompanyScope,
  mediaId: string,
  clientId: string,
): Promise<MediaRecord> {
  const media = await queryOptionalRow<MediaRecord>(
    db,
    `SELECT id, uploader_id, media_type, sha256
     FROM media
     WHERE company_id = $1 AND id = $2 AND $3::uuid = ANY(ARRAY(
       SELECT client_id FROM shipments
       WHERE company_id = $1 AND id = ANY(ARRAY(
         SELECT shipment_id FROM proofs WHERE company_id = $1 AND (photo_id = $2 OR signature_id = $2) AND status = 'applied'
         UNION ALL
         SELECT shipment_id FROM handover_items
         WHERE company_id = $1 AND NOT is_voided
           AND handover_id = ANY(ARRAY(SELECT id FROM handovers WHERE company_id = $1 AND signature_id = $2))))))`,
    [companyId, mediaId, clientId],
  );
  return requireRecord(media, 'media', mediaId);
}

/** A proof may cite only its author's uploads. */
export async function assertUserUploadedMedia(
  context: RequestContext,
  mediaUrl: string | null,
): Promise<void> {
  if (mediaUrl) {
    await getMedia(context, getMediaId(mediaUrl), context.actor.id);
  }
}

/** Leaves an existing record with the same id unchanged. */
export function insertMedia(
  {db, companyId, now}: RequestContext,
  {id, uploaderId, mediaType, sha256}: MediaRecord,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO media (company_id, id, uploader_id, media_type, sha256, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING`,
    [companyId, id, uploaderId, mediaType, sha256, now],
  );
}
