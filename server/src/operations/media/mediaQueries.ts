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
