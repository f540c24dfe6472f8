import type pg from 'pg';

/** Writes nothing: a read-only database refuses the locking clause even without rows. */
export async function assertDatabaseIsWritable(pool: pg.Pool): Promise<void> {
  await pool.query('SELECT FROM migrations LIMIT 0 FOR UPDATE');
}
