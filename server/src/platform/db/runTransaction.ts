import pg from 'pg';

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
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
