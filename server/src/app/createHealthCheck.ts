import {DomainError} from '@tramo/domain';
import type pg from 'pg';
import type {MediaStore} from '../platform/createMediaStore.ts';
import {assertDatabaseIsWritable} from '../platform/db/assertDatabaseIsWritable.ts';
import {waitWithTimeout} from '../platform/waitWithTimeout.ts';

const PROBE_TIMEOUT_MS = 5000;
const CACHE_DURATION_MS = 3000;

/** The returned function rejects unless the database and the media directory accept writes. */
export function createHealthCheck(
  pool: pg.Pool,
  mediaStore: MediaStore,
): () => Promise<void> {
  let cachedProbe: Promise<unknown> | undefined;

  return async () => {
    cachedProbe ??= waitWithTimeout(
      Promise.all([
        assertDatabaseIsWritable(pool),
        mediaStore.assertDirectoryIsWritable(),
      ]),
      PROBE_TIMEOUT_MS,
      new DomainError(
        'service_unavailable',
        `The health probe exceeded timeoutMs=${PROBE_TIMEOUT_MS}`,
      ),
    ).finally(() => {
      setTimeout(() => (cachedProbe = undefined), CACHE_DURATION_MS).unref();
    });
    await cachedProbe;
  };
}
