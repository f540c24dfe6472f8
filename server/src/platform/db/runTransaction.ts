import pg from 'pg';
import {isDatabaseUnavailable} from './isDatabaseUnavailable.ts';

/** Closes a connection that may be dead or read-only, which also rolls back. Never rejects, so that `error` is the one reported. */
async function rollBackAndRelease(
  client: pg.PoolClient,
  error: unknown,
): Promise<void> {
  if (error instanceof Error && isDatabaseUnavailable(error)) {
    client.release(true);
    return;
  }
  await client.query('ROLLBACK').then(
    () => client.release(),
    () => client.release(true),
  );
}

/** With `lockKey`, the transaction first waits for the advisory lock of that name. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (db: pg.PoolClient) => Promise<Result>,
  lockKey?: string,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // Two statements share a round trip only without parameters, hence the escaped literal.
    await client.query(
      lockKey
        ? `BEGIN; SELECT pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(lockKey)}, 0))`
        : 'BEGIN',
    );
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await rollBackAndRelease(client, error);
    throw error;
  }
}
