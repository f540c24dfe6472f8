import {
  DomainError,
  IMPORT_LIMITS,
  type ImportReferences,
  type ParsedRow,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';
import type {EditedRow} from './parseManifest.ts';

/** Sending every row at once would pause the event loop. */
const CHUNK_ROW_COUNT = 250;

interface RowRevision {
  /** Counts the row's writes. */
  revision: number;
}

interface StoredRow extends RowRevision {
  content: ParsedRow;
}

/** The parameters of one statement that stores rows. */
export interface RowChunk {
  rowNumbers: number[];
  revisions: number[];
  contentsJson: string;
}

/** Returns the batch's rows from `firstRow` to `lastRow`, in order. */
export function listStoredRows(
  {db, companyId}: CompanyScope,
  batchId: string,
  firstRow = 1,
  lastRow: number = IMPORT_LIMITS.rowCount.limit,
): Promise<StoredRow[]> {
  return queryRows(
    db,
    `SELECT revision, content FROM import_rows
     WHERE company_id = $1 AND batch_id = $2 AND number BETWEEN $3 AND $4::bigint
     ORDER BY number`,
    [companyId, batchId, firstRow, lastRow],
  );
}

/** Returns, for each of the batch's rows in order, what outlasts another reading of its file. */
export function listRowEdits(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<(EditedRow & RowRevision)[]> {
  return queryRows(
    db,
    `SELECT number AS row, revision, content -> 'fileRow' AS file_row, content -> 'edits' AS edits
     FROM import_rows WHERE company_id = $1 AND batch_id = $2
     ORDER BY number`,
    [companyId, batchId],
  );
}

/** Each of `rows` replaces the element of `replacedRows` at its index, or else is new. */
export function serializeImportRows(
  rows: ParsedRow[],
  replacedRows: RowRevision[],
): RowChunk[] {
  const chunks: RowChunk[] = [];
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    const chunkRows = rows.slice(offset, offset + CHUNK_ROW_COUNT);
    chunks.push({
      rowNumbers: chunkRows.map(({row}) => row),
      revisions: chunkRows.map(
        (_, index) => (replacedRows[offset + index]?.revision ?? 0) + 1,
      ),
      contentsJson: JSON.stringify(chunkRows),
    });
  }
  return chunks;
}

/** Rows are parsed and geocoded outside the lock, so this throws when another request has changed one of them since it was read. */
export async function upsertImportRows(
  {db, companyId}: CompanyScope,
  batchId: string,
  chunks: RowChunk[],
): Promise<void> {
  for (const {rowNumbers, revisions, contentsJson} of chunks) {
    const storedRows = await queryRows(
      db,
      `INSERT INTO import_rows (company_id, batch_id, number, revision, content)
       SELECT $1, $2, * FROM ROWS FROM (unnest($3::int[]), unnest($4::int[]), json_array_elements($5))
       ON CONFLICT (company_id, batch_id, number)
       DO UPDATE SET revision = excluded.revision, content = excluded.content
       WHERE excluded.revision = import_rows.revision + 1
       RETURNING number`,
      [companyId, batchId, rowNumbers, revisions, contentsJson],
    );
    if (storedRows.length !== rowNumbers.length) {
      throw new DomainError(
        'import_changed',
        `Another request changed import ${batchId}: changedRowCount=${rowNumbers.length - storedRows.length}`,
      );
    }
  }
}

export function listNamedRecords({
  db,
  companyId,
}: CompanyScope): Promise<ImportReferences['namedRecords']> {
  return queryRows(
    db,
    `SELECT 'zone' AS field, id, name FROM zones WHERE company_id = $1 AND active
     UNION ALL
     SELECT 'instruction', id, label FROM instructions WHERE company_id = $1 AND active`,
    [companyId],
  );
}

export function deleteImportRowsAfter(
  {db, companyId}: CompanyScope,
  batchId: string,
  lastRow: number,
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM import_rows WHERE company_id = $1 AND batch_id = $2 AND number > $3',
    [companyId, batchId, lastRow],
  );
}
