import {
  assertImportIsOpen,
  requireRecord,
  type ImportLayout,
  type ImportListItem,
  type ImportOptions,
  type ImportSummary,
  type NewImport,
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
import type {UploadedFile} from '../platform/http/readRequest.ts';
import type {Manifest} from './parseManifest.ts';
import type {SavedMapping} from './parsing/columnMapping.ts';

const BATCH_COLUMNS = `id, client_id, file_name, sheet_name, state, default_type, service_date, row_count AS rows,
  saved_count, undone_count, created_at, (SELECT name FROM clients WHERE company_id = $1 AND id = client_id) AS client_name`;

interface StoredBatch extends ImportListItem {
  layout: ImportLayout;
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
    `SELECT ${BATCH_COLUMNS}, layout, final_summary FROM import_batches WHERE company_id = $1 AND id = $2`,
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

export async function insertImportBatch(
  {db, company, now}: RequestContext,
  {
    clientId,
    sheetName,
    defaultType = 'delivery',
    serviceDate = company.today,
  }: NewImport,
  file: UploadedFile,
  {layout, rows}: Manifest,
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO import_batches (
       company_id, client_id, file_name, file_bytes, sheet_name, default_type, service_date, layout, row_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING id`,
    [
      company.id,
      clientId,
      file.name,
      file.bytes,
      sheetName,
      defaultType,
      serviceDate,
      layout,
      rows.length,
      now,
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
  }: Partial<ImportOptions & {layout: ImportLayout}>,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE import_batches
     SET default_type = coalesce($3, default_type), service_date = coalesce($4, service_date), layout = coalesce($5, layout)
     WHERE company_id = $1 AND id = $2`,
    [companyId, batchId, defaultType, serviceDate, layout],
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

export async function findSavedMapping(
  {db, companyId}: CompanyScope,
  clientId: string,
): Promise<SavedMapping | undefined> {
  const row = await queryOptionalRow<{savedMapping: SavedMapping}>(
    db,
    'SELECT saved_mapping FROM import_column_mappings WHERE company_id = $1 AND client_id = $2',
    [companyId, clientId],
  );
  return row?.savedMapping;
}

/** Keeps the client's choices for other headers, since a client can have several layouts. */
export function upsertSavedMapping(
  {db, companyId}: CompanyScope,
  clientId: string,
  savedMapping: SavedMapping,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO import_column_mappings (company_id, client_id, saved_mapping) VALUES ($1, $2, $3)
     ON CONFLICT (company_id, client_id)
     DO UPDATE SET saved_mapping = import_column_mappings.saved_mapping || excluded.saved_mapping`,
    [companyId, clientId, savedMapping],
  );
}

/** Deletes the batches that have been open for a week. The foreign key deletes their rows. */
export function deleteExpiredImports(db: Database, now: Date): Promise<void> {
  return executeStatement(
    db,
    "DELETE FROM import_batches WHERE state = 'review' AND created_at < $1::timestamptz - interval '7 days'",
    [now],
  );
}
