import {
  requireRecord,
  summarizeImportRows,
  type ImportListItem,
  type NewImport,
  type OpenUpload,
  type Page,
  type PageQuery,
  type UnsavedRow,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../platform/db/query.ts';
import {EXPIRED_IMPORT_CONDITION} from './importQueries.ts';

export type Upload = Pick<
  ImportListItem,
  | 'id'
  | 'fileName'
  | 'state'
  | 'rows'
  | 'savedCount'
  | 'undoneCount'
  | 'createdAt'
>;

const UPLOAD_COLUMNS =
  'id, file_name, state, row_count AS rows, saved_count, undone_count, created_at';

export async function listUploads(
  {db, companyId}: CompanyScope,
  clientId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Upload>> {
  const rows = await queryRows<Upload>(
    db,
    `SELECT ${UPLOAD_COLUMNS} FROM import_batches
     WHERE company_id = $1 AND uploader_client_id = $2
       AND ($3::uuid IS NULL OR creation_order < (SELECT creation_order FROM import_batches WHERE company_id = $1 AND id = $3))
     ORDER BY creation_order DESC
     LIMIT $4 + 1`,
    [companyId, clientId, cursor, limit],
  );
  return createPage(rows, limit);
}

export async function getUpload(
  {db, companyId}: CompanyScope,
  clientId: string,
  batchId: string,
): Promise<Upload & {unsavedRows: UnsavedRow[]}> {
  const upload = await queryOptionalRow<Upload & {unsavedRows: UnsavedRow[]}>(
    db,
    `SELECT ${UPLOAD_COLUMNS}, unsaved_rows FROM import_batches WHERE company_id = $1 AND uploader_client_id = $2 AND id = $3`,
    [companyId, clientId, batchId],
  );
  return requireRecord(upload, 'upload', batchId);
}

/** Returns every client's uploads that await the office, oldest first. */
export function listOpenUploads({
  db,
  companyId,
}: CompanyScope): Promise<OpenUpload[]> {
  return queryRows(
    db,
    `SELECT id, file_name, row_count AS rows, layout -> 'needsColumnCheck' AS needs_column_check, created_at,
            (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name
     FROM import_batches
     WHERE company_id = $1 AND uploader_client_id IS NOT NULL AND state = 'review'
     ORDER BY creation_order`,
    [companyId],
  );
}

/** `isSameUpload` marks one with the same file and options as `upload`. */
export function listOpenUploadsOfClient(
  {db, companyId}: CompanyScope,
  upload: NewImport,
  fileHash: string,
): Promise<{id: string; isSameUpload: boolean}[]> {
  return queryRows(
    db,
    `SELECT id, (file_hash, sheet_name, default_type, service_date)
                  IS NOT DISTINCT FROM (decode($3, 'hex'), $4::text, $5::text, $6::date) AS is_same_upload
     FROM import_batches
     WHERE company_id = $1 AND uploader_client_id = $2 AND state = 'review'`,
    [
      companyId,
      upload.clientId,
      fileHash,
      upload.sheetName,
      upload.defaultType,
      upload.serviceDate,
    ],
  );
}

export async function isUpload(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT id FROM import_batches WHERE company_id = $1 AND id = $2 AND uploader_client_id IS NOT NULL',
    [companyId, batchId],
  );
  return row !== undefined;
}

export function updateUnsavedRows(
  {db, companyId}: CompanyScope,
  batchId: string,
  rows: UnsavedRow[],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE import_batches SET unsaved_rows = $3 WHERE company_id = $1 AND id = $2',
    [companyId, batchId, JSON.stringify(rows)],
  );
}

/** Discards the expired uploads. Deleting them would leave their clients without an answer. */
export function updateExpiredUploads(db: Database, now: Date): Promise<void> {
  return executeStatement(
    db,
    `WITH uploads AS (
       UPDATE import_batches SET state = 'discarded', final_summary = $2, file_bytes = NULL
       WHERE uploader_client_id IS NOT NULL AND ${EXPIRED_IMPORT_CONDITION}
       RETURNING company_id, id)
     DELETE FROM import_rows WHERE (company_id, batch_id) IN (SELECT company_id, id FROM uploads)`,
    [now, summarizeImportRows([])],
  );
}
