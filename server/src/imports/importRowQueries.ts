import {
  DomainError,
  IMPORT_LIMITS,
  type ImportReferences,
  type ParsedRow,
} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryRows} from '../platform/db/query.ts';

/** Serializing every row at once would pause the event loop. */
const INSERT_BATCH_SIZE = 500;

interface StoredRow {
  /** Counts the row's changes. */
  revision: number;
  content: ParsedRow;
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

export async function insertImportRows(
  {db, companyId}: CompanyScope,
  batchId: string,
  rows: ParsedRow[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await executeStatement(
      db,
      `INSERT INTO import_rows (company_id, batch_id, content, number)
       SELECT $1, $2, value, $4::int + ordinality FROM json_array_elements($3) WITH ORDINALITY`,
      [
        companyId,
        batchId,
        JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE)),
        offset,
      ],
    );
  }
}

/**
 * Replaces each of `storedRows` with the element of `rows` at its index, and adds any further rows.
 * Rows are parsed and geocoded outside the lock, so this throws when another request has changed one of them since it was read.
 */
export async function updateImportRows(
  {db, companyId}: CompanyScope,
  batchId: string,
  storedRows: StoredRow[],
  rows: ParsedRow[],
): Promise<void> {
  const updatedRows = await queryRows(
    db,
    `INSERT INTO import_rows (company_id, batch_id, number, revision, content)
     SELECT $1, $2, * FROM ROWS FROM (unnest($3::int[]), unnest($4::int[]), json_array_elements($5))
     ON CONFLICT (company_id, batch_id, number)
     DO UPDATE SET revision = excluded.revision, content = excluded.content
     WHERE excluded.revision = import_rows.revision + 1
     RETURNING number`,
    [
      companyId,
      batchId,
      rows.map(({row}) => row),
      rows.map((_, index) => (storedRows[index]?.revision ?? 0) + 1),
      JSON.stringify(rows),
    ],
  );
  if (updatedRows.length !== rows.length) {
    throw new DomainError(
      'import_changed',
      `Another request changed import ${batchId}: changedRowCount=${rows.length - updatedRows.length}`,
    );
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
