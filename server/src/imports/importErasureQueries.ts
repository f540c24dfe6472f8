import type {ImportSamples} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {
  executeStatement,
  queryFilteredRows,
  queryOptionalRow,
  queryRows,
  serializeRows,
} from '../platform/db/query.ts';

/** Returns the imports whose samples can hold one of `texts`. It reads every summary, so call it outside the lock. */
export async function listImportIdsWithText(
  {db, companyId}: CompanyScope,
  texts: string[],
): Promise<string[]> {
  // An open import is included, because it can be saved before the lock is taken.
  const rows = await queryFilteredRows<{id: string}>(
    db,
    `SELECT id FROM import_batches
     WHERE company_id = $1 AND NOT is_erased AND (state = 'review' OR jsonb_path_query_array(
       jsonb_build_array(layout, final_summary), 'strict $.** ? (@.type() == "string")') ?| $2)`,
    [companyId, texts],
  );
  return rows.map(row => row.id);
}

/** Leaves out open imports, which have no summary. */
export function listImportSamples(
  {db, companyId}: CompanyScope,
  batchIds: string[],
): Promise<ImportSamples[]> {
  return queryRows(
    db,
    `SELECT id, layout, final_summary FROM import_batches
     WHERE company_id = $1 AND id = ANY($2) AND state <> 'review' AND NOT is_erased`,
    [companyId, batchIds],
  );
}

/** `isErased` states that no recipient's data remains in `samples`. */
export function updateImportSamples(
  {db, companyId}: CompanyScope,
  samples: ImportSamples[],
  isErased: boolean,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE import_batches batches SET layout = input.layout, final_summary = input.final_summary, is_erased = $3
     FROM json_populate_recordset(NULL::import_batches, $2) input
     WHERE batches.company_id = $1 AND batches.id = input.id`,
    [companyId, serializeRows(samples), isErased],
  );
}

/** Returns an open import that has a row with one of the tracking `codes`. */
export function findOpenImportWithCode(
  {db, companyId}: CompanyScope,
  codes: string[],
): Promise<{id: string; fileName: string} | undefined> {
  return queryOptionalRow(
    db,
    `SELECT id, file_name FROM import_batches
     WHERE company_id = $1 AND id IN (
       SELECT batch_id FROM import_rows
       WHERE company_id = $1 AND content #>> '{codes,0}' IN (SELECT upper(unnest($2::text[]))))
     LIMIT 1`,
    [companyId, codes],
  );
}
