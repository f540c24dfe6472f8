import type {RequestContext, TimedScope} from '../../platform/context.ts';
import {
  queryFilteredRows,
  queryRows,
  queryValue,
  type Database,
} from '../../platform/db/query.ts';
import {MEDIA_CITATIONS} from './mediaRemovalQueries.ts';

/** OFFSET 0 keeps one index lookup per upload, where a join would read every proof. */
const UNCITED_CONDITION = `NOT EXISTS (
  SELECT FROM ${MEDIA_CITATIONS} WHERE citations.company_id = media.company_id AND media_id = media.id OFFSET 0)`;

function buildRecentUploads(uploaderId: string, now: string): string {
  return `media WHERE company_id = $1 AND uploader_id = ${uploaderId} AND created_at > ${now}::timestamptz - interval '24 hours'`;
}

/** Counts the actor's uploads of the last 24 hours that nothing cites. It omits `mediaId`, so that a retry always fits. */
export function countOtherUncitedMedia(
  {db, companyId, actor, now}: RequestContext,
  mediaId: string,
): Promise<number> {
  return queryValue(
    db,
    `SELECT count(*) FROM ${buildRecentUploads('$2', '$3')} AND id <> $4 AND ${UNCITED_CONDITION}`,
    [companyId, actor.id, now, mediaId],
  );
}

export function countRecentUploads({
  db,
  companyId,
  actor,
  now,
}: RequestContext): Promise<number> {
  return queryValue(
    db,
    `SELECT count(*) FROM ${buildRecentUploads('$2', '$3')}`,
    [companyId, actor.id, now],
  );
}

/** Lists the uploads that nothing has cited for 30 days. Earlier runs have checked those over 90 days old. */
export async function listAbandonedMediaIds({
  db,
  companyId,
  now,
}: TimedScope): Promise<string[]> {
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT id FROM media
     WHERE company_id = $1 AND ${UNCITED_CONDITION}
       AND created_at BETWEEN $2::timestamptz - interval '90 days' AND $2::timestamptz - interval '30 days'`,
    [companyId, now],
  );
  return rows.map(row => row.id);
}

export function listCompaniesWithMedia(
  db: Database,
): Promise<{companyId: string}[]> {
  return queryRows(
    db,
    'SELECT id AS company_id FROM companies WHERE EXISTS (SELECT FROM media WHERE company_id = companies.id)',
    [],
  );
}
