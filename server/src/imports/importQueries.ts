import {
  assertImportIsOpen,
  getScopedClientId,
  requireRecord,
  type ImportLayout,
  type ImportListItem,
  type ImportOptions,
  type ImportSummary,
  type Page,
  type PageQuery,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../platform/db/query.ts';
import {queryRecord} from '../platform/db/queryRecord.ts';
import type {ManifestFile} from './reading/readTable.ts';

const BATCH_COLUMNS = `id, client_id, file_name, sheet_name, state, default_type, service_date, row_count AS rows,
  saved_count, undone_count, created_at, (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name`;

/** `$1` is the current time. */
export const EXPIRED_IMPORT_CONDITION =
  "state = 'review' AND created_at < $1::timestamptz - interval '7 days'";

export type BatchOptions = ImportOptions & {clientId: string};

interface StoredBatch extends ImportListItem {
  layout: ImportLayout;
  sameFileImportedAt: string | null;
  /** Null while the batch is open. */
  finalSummary: ImportSummary | null;
}

export function getStoredBatch(
  scope: CompanyScope,
  batchId: string,
): Promise<StoredBatch> {
  return queryRecord(
    scope,
    'import',
    batchId,
    `SELECT ${BATCH_COLUMNS}, layout, final_summary,
            (SELECT max(created_at) FROM import_batches other
             WHERE company_id = $1 AND id <> $2 AND state = 'saved' AND undone_count = 0
               AND file_hash = import_batches.file_hash) AS same_file_imported_at
     FROM import_batches WHERE company_id = $1 AND id = $2`,
  );
}

export async function getOpenBatch(
  scope: CompanyScope,
  batchId: string,
): Promise<StoredBatch> {
  const batch = await getStoredBatch(scope, batchId);
  assertImportIsOpen(batch);
  return batch;
}

export async function getImportFileBytes(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<Buffer> {
  const batch = await queryOptionalRow<{fileBytes: Buffer}>(
    db,
    "SELECT file_bytes FROM import_batches WHERE company_id = $1 AND id = $2 AND state = 'review'",
    [companyId, batchId],
  );
  return requireRecord(batch, 'import file', batchId).fileBytes;
}

export async function listImportBatches(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<ImportListItem>> {
  const batches = await queryRows<ImportListItem>(
    db,
    `SELECT ${BATCH_COLUMNS} FROM import_batches
     WHERE company_id = $1 AND state <> 'discarded'
       AND ($2::uuid IS NULL
            OR creation_order < (SELECT creation_order FROM import_batches WHERE company_id = $1 AND id = $2))
     ORDER BY creation_order DESC
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(batches, limit);
}

export async function countOpenImports({
  db,
  companyId,
}: CompanyScope): Promise<number> {
  const {count} = await queryRow<{count: number}>(
    db,
    "SELECT count(*) FROM import_batches WHERE company_id = $1 AND state = 'review'",
    [companyId],
  );
  return count;
}

export async function insertImportBatch(
  {db, company, now, accessScope}: RequestContext,
  {clientId, defaultType, serviceDate}: BatchOptions,
  file: ManifestFile,
  {layout, rowCount}: {layout: ImportLayout; rowCount: number},
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO import_batches (
       company_id, client_id, file_name, file_bytes, sheet_name, default_type, service_date, layout, row_count, created_at,
       file_hash, uploader_client_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, sha256($4), $11)
     RETURNING id`,
    [
      company.id,
      clientId,
      file.name,
      file.bytes,
      file.sheetName,
      defaultType,
      serviceDate,
      layout,
      rowCount,
      now,
      getScopedClientId(accessScope),
    ],
  );
  return id;
}

export function updateImportBatch(
  {db, companyId}: CompanyScope,
  batchId: string,
  {
    defaultType,
    serviceDate,
    layout,
    rowCount,
  }: Partial<ImportOptions & {layout: ImportLayout; rowCount: number}>,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE import_batches
     SET default_type = coalesce($3, default_type), service_date = coalesce($4, service_date), layout = coalesce($5, layout),
         row_count = coalesce($6, row_count)
     WHERE company_id = $1 AND id = $2`,
    [companyId, batchId, defaultType, serviceDate, layout, rowCount],
  );
}

/** Stores the final state and summary, and deletes the file and its rows. */
export function updateImportState(
  {db, companyId}: CompanyScope,
  batchId: string,
  state: 'saved' | 'discarded',
  summary: ImportSummary,
): Promise<void> {
  return executeStatement(
    db,
    `WITH deleted_rows AS (DELETE FROM import_rows WHERE company_id = $1 AND batch_id = $2)
     UPDATE import_batches SET state = $3, final_summary = $4, saved_count = $5, file_bytes = NULL
     WHERE company_id = $1 AND id = $2`,
    [companyId, batchId, state, summary, summary.validRowCount],
  );
}

export function updateUndoneCount(
  {db, companyId}: CompanyScope,
  batchId: string,
  undoneCount: number,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE import_batches SET undone_count = $3 WHERE company_id = $1 AND id = $2',
    [companyId, batchId, undoneCount],
  );
}

export function updateImportClient(
  {db, companyId}: CompanyScope,
  batchId: string,
  clientId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE import_batches SET client_id = $3 WHERE company_id = $1 AND id = $2',
    [companyId, batchId, clientId],
  );
}

/** Deletes the office's batches that have been open for a week. The foreign key deletes their rows. */
export function deleteExpiredImports(db: Database, now: Date): Promise<void> {
  return executeStatement(
    db,
    `DELETE FROM import_batches WHERE uploader_client_id IS NULL AND ${EXPIRED_IMPORT_CONDITION}`,
    [now],
  );
}
