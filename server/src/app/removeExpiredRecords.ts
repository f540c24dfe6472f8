import {deleteExpiredRefreshTokens} from '../accounts/sessions/refreshTokenQueries.ts';
import {deleteExpiredDeliveries} from '../clients/webhooks/deliveryQueries.ts';
import {deleteExpiredImports} from '../imports/importQueries.ts';
import {updateExpiredUploads} from '../imports/uploadQueries.ts';
import type {ServerDependencies} from '../platform/context.ts';
import {deleteExpiredIdempotencyKeys} from '../platform/db/idempotencyKeyQueries.ts';
import type {Job} from '../platform/jobs/job.ts';

/** Works across companies, and is safe in several processes at once. */
export async function removeExpiredRecords({
  pool,
  clock,
}: ServerDependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredRefreshTokens(pool, now);
  await deleteExpiredIdempotencyKeys(pool, now);
  await deleteExpiredImports(pool, now);
  await updateExpiredUploads(pool, now);
  await deleteExpiredDeliveries(pool, now);
}

export const removeExpiredRecordsJob: Job = {
  name: 'remove-expired-records',
  intervalSeconds: 3600,
  run: removeExpiredRecords,
};
