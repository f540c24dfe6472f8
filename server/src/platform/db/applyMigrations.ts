import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import type pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../../migrations', import.meta.url),
);

export async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
