import {format} from 'node:util';
import type pg from 'pg';
import type {z} from 'zod';
import {createLogger} from '../../platform/createLogger.ts';
import {createPool} from '../../platform/db/createPool.ts';
import {databaseEnvironmentSchema} from '../environment.ts';
import {migrateDatabase} from '../migrateDatabase.ts';

export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : format(error);
}

/** Runs an entry point. A failure prints its message and exits with status 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Parses environment variables or options, or throws an error with one line per invalid name. */
export function parseSettings<Output>(
  schema: z.ZodType<Output>,
  settings: unknown,
  namePrefix = '',
): Output {
  const result = schema.safeParse(settings);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(({path, message}) => `${namePrefix}${path.join('.')}: ${message}`)
        .join('\n'),
    );
  }
  return result.data;
}

/** Connects to DATABASE_URL and applies pending migrations before `operation`. */
export async function runWithDatabase(
  operation: (pool: pg.Pool) => Promise<void>,
): Promise<void> {
  const {DATABASE_URL} = parseSettings(databaseEnvironmentSchema, process.env);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  try {
    await migrateDatabase(pool);
    await operation(pool);
  } finally {
    await pool.end();
  }
}
