import type {ServerDependencies} from '../platform/context.ts';
import {executeStatement} from '../platform/db/query.ts';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

const CLEANUP_STATEMENTS = [
  'DELETE FROM refresh_tokens WHERE expires_at <= $1',
  "DELETE FROM idempotency_keys WHERE created_at < $1::timestamptz - interval '2 days'",
  `WITH abandoned AS (
     DELETE FROM import_batches
     WHERE state = 'review' AND created_at < $1::timestamptz - interval '7 days'
     RETURNING company_id, id
   )
   DELETE FROM import_rows WHERE (company_id, batch_id) IN (SELECT company_id, id FROM abandoned)`,
];

/** Works across companies, and is safe in several processes at once. */
export async function deleteExpiredRecords({
  pool,
  clock,
}: ServerDependencies): Promise<void> {
  for (const statement of CLEANUP_STATEMENTS) {
    await executeStatement(pool, statement, [clock.now()]);
  }
}

/** Deletes expired records now and then hourly. Returns a function that stops it. */
export function scheduleCleanup(dependencies: ServerDependencies): () => void {
  function runCleanup(): void {
    deleteExpiredRecords(dependencies).catch((error: unknown) =>
      dependencies.logger.warn({err: error}, 'Cleanup failed'),
    );
  }

  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
