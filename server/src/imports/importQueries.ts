import {
  requireRecord,
  type ImportBatch,
  type ImportCells,
  type ImportSummary,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../context.ts';
import {executeStatement, queryOptionalRow, queryRow} from '../db/query.ts';

export async function getImportBatch(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<ImportBatch> {
  const row = await queryOptionalRow<
    Omit<ImportBatch, keyof ImportSummary> & {summary: ImportSummary}
  >(
    db,
    `SELECT import_batches.id, client_id, clients.name AS client_name, file_name, state, saved_count, summary
     FROM import_batches
     JOIN clients ON clients.company_id = $1 AND clients.id = client_id
     WHERE import_batches.company_id = $1 AND import_batches.id = $2`,
    [companyId, batchId],
  );
  const {summary, ...batch} = requireRecord(row, 'import', batchId);
  return {...batch, ...summary};
}

export async function getImportCells(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<ImportCells[]> {
  const {cellsByRow} = await queryRow<{cellsByRow: ImportCells[]}>(
    db,
    'SELECT cells_by_row FROM import_batches WHERE company_id = $1 AND id = $2',
    [companyId, batchId],
  );
  return cellsByRow;
}

interface NewImportBatch {
  clientId: string;
  fileName: string;
  cellsByRow: ImportCells[];
  summary: ImportSummary;
}

export async function insertImportBatch(
  {db, companyId, now}: RequestContext,
  {clientId, fileName, cellsByRow, summary}: NewImportBatch,
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO import_batches (company_id, client_id, file_name, cells_by_row, summary, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id`,
    [companyId, clientId, fileName, JSON.stringify(cellsByRow), summary, now],
  );
  return id;
}

export function finishImportBatch(
  {db, companyId}: CompanyScope,
  {id, state, savedCount}: Pick<ImportBatch, 'id' | 'state' | 'savedCount'>,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE import_batches SET state = $3, saved_count = $4 WHERE company_id = $1 AND id = $2',
    [companyId, id, state, savedCount],
  );
}
