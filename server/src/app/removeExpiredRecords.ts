import {deleteExpiredRefreshTokens} from '../accounts/sessions/refreshTokenQueries.ts';
import {deleteExpiredImports} from '../imports/importQueries.ts';
import type {ServerDependencies} from '../platform/context.ts';
import {deleteExpiredIdempotencyKeys} from '../platform/db/idempotencyKeyQueries.ts';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Works across companies, and is safe in several processes at once. */
export async function removeExpiredRecords({
  pool,
  clock,
}: ServerDependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredRefreshTokens(pool, now);
  await deleteExpiredIdempotencyKeys(pool, now);
  await deleteExpiredImports(pool, now);
}

/** Deletes expired records now and then hourly. Returns a function that stops it. */
export function scheduleCleanup(dependencies: ServerDependencies): () => void {
  function runCleanup(): void {
    removeExpiredRecords(dependencies).catch((error: unknown) =>
      dependencies.logger.warn({err: error}, 'Cleanup failed'),
    );
  }

  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return () => clearInterval(timer);
}
