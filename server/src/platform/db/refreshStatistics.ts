import pg from 'pg';
import {queryRows, type Database} from './query.ts';

// A connection keeps the plans of prepared statements and foreign key checks until their table is analyzed,
// and a plan made for a nearly empty table reads every row. Autovacuum looks only once a minute, while one
// import can grow a table a thousandfold. So the server analyzes a table that has had more changes than rows.

const MIN_CHANGE_COUNT = 50;

/** `changeCountSql` is an expression on pg_class. */
async function analyzeOutgrownTables(
  db: Database,
  changeCountSql: string,
): Promise<void> {
  const tables = await queryRows<{name: string}>(
    db,
    `SELECT relname AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = (SELECT oid FROM pg_namespace WHERE nspname = current_schema())
       AND ${changeCountSql} > greatest(reltuples, $1)`,
    [MIN_CHANGE_COUNT],
  );
  for (const {name} of tables) {
    await db.query(`ANALYZE (SKIP_LOCKED) ${pg.escapeIdentifier(name)}`);
  }
}

/** Call it in a transaction that has inserted `rowCount` rows, before it reads or references them. */
export async function analyzeInsertedRows(
  db: Database,
  rowCount: number,
): Promise<void> {
  if (rowCount > MIN_CHANGE_COUNT) {
    await analyzeOutgrownTables(db, 'pg_stat_get_xact_tuples_inserted(oid)');
  }
}

/** Follows the committed changes of every process. */
export function analyzeChangedTables(db: Database): Promise<void> {
  return analyzeOutgrownTables(db, 'pg_stat_get_mod_since_analyze(oid)');
}
