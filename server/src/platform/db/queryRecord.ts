import {requireRecord} from '@tramo/domain';
import pg from 'pg';
import type {CompanyScope} from '../context.ts';
import {
  executeStatement,
  queryFilteredRows,
  queryOptionalRow,
} from './query.ts';

/** Runs a statement that takes the company as $1 and `id` as $2. Throws `not_found` when it returns no row. */
export async function queryRecord<Row>(
  {db, companyId}: CompanyScope,
  resource: string,
  id: string,
  text: string,
): Promise<Row> {
  return requireRecord(
    await queryOptionalRow<Row>(db, text, [companyId, id]),
    resource,
    id,
  );
}

const FOREIGN_KEY_VIOLATION = '23503';

/** The foreign keys decide what is referenced, so a new table needs no change here. */
export async function deleteIfUnreferenced(
  {db, companyId}: CompanyScope,
  table: string,
  id: string,
): Promise<boolean> {
  await executeStatement(db, 'SAVEPOINT before_delete', []);
  try {
    // A generic plan expects an average record's many references, and reads each referring table whole.
    await queryFilteredRows(
      db,
      `DELETE FROM ${table} WHERE company_id = $1 AND id = $2`,
      [companyId, id],
    );
    return true;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === FOREIGN_KEY_VIOLATION
    ) {
      await executeStatement(db, 'ROLLBACK TO SAVEPOINT before_delete', []);
      return false;
    }
    throw error;
  }
}
