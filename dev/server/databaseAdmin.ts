import {randomBytes} from 'node:crypto';
import {describeError} from '@tramo/server/app/cli/script.ts';
import {migrateDatabase} from '@tramo/server/app/migrateDatabase.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {createPool} from '@tramo/server/platform/db/createPool.ts';
import pg from 'pg';
import {readDevSettings} from './devSettings.ts';

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

export async function runWithPool<Result>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runWithPool(databaseUrl, pool => pool.query('SELECT 1'));
    return true;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_CODE
    ) {
      return false;
    }
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}: ${describeError(error)}\n` +
        'Start PostgreSQL, or set DATABASE_URL, for example postgres://user:password@localhost:5432/tramo_dev',
      {cause: error},
    );
  }
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await runWithPool(replaceDatabaseName(databaseUrl, 'postgres'), pool =>
    pool.query(statement),
  );
}

function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database when it is absent, and applies pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) {
    await createDatabase(databaseUrl);
  }
  await runWithPool(databaseUrl, migrateDatabase);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    await runMaintenanceStatement(
      databaseUrl,
      `DROP DATABASE ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
    );
  }
}

/** Creates a database with a random name on the server of DATABASE_URL, restores `sqlDump`, migrates, and returns its URL. */
export async function createTemporaryDatabase(sqlDump = ''): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    readDevSettings().DATABASE_URL,
    `tramo_temporary_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(databaseUrl);
  await runWithPool(databaseUrl, pool => pool.query(sqlDump));
  await runWithPool(databaseUrl, migrateDatabase);
  return databaseUrl;
}
