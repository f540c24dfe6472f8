import {eraseImportSamples, getCutoff, type Cutoff} from '@tramo/domain';
import {getCompany} from '../accounts/companies/companyQueries.ts';
import {
  getRetentionPolicy,
  listCompaniesWithRetention,
} from '../accounts/companies/retentionPolicyQueries.ts';
import {deleteCorrectionsOfImports} from '../geocoding/locationCorrectionQueries.ts';
import {
  listImportSamples,
  updateImportSamples,
} from '../imports/importErasureQueries.ts';
import {deleteMediaCitations} from '../operations/media/mediaRemovalQueries.ts';
import {removeUncitedMedia} from '../operations/media/removeUncitedMedia.ts';
import type {TimedScope} from '../platform/context.ts';
import {runTransaction} from '../platform/db/runTransaction.ts';
import type {Job} from '../platform/jobs/job.ts';
import {enqueueJobs} from '../platform/jobs/jobQueries.ts';
import {getEditedShipments} from '../shipments/eraseShipmentData.ts';
import {eraseShipmentRecords} from './eraseRecipients.ts';
import {listExpiredIds} from './retentionQueries.ts';

/** A batch holds the company's lock, so it is small, and the company's own commands run between batches. */
const BATCH_SIZES = {media: 200, imports: 20, shipments: 100};
const BATCH_DELAY_SECONDS = 1;

async function eraseExpiredMedia(
  scope: TimedScope,
  cutoff: Cutoff,
): Promise<number> {
  const ids = await listExpiredIds(scope, 'media', cutoff, BATCH_SIZES.media);
  await deleteMediaCitations(scope, ids);
  await removeUncitedMedia(scope, ids);
  return ids.length;
}

/** An import is older than its shipments, and also holds rows that never became one. */
async function eraseExpiredImports(
  scope: TimedScope,
  cutoff: Cutoff,
): Promise<number> {
  const ids = await listExpiredIds(
    scope,
    'imports',
    cutoff,
    BATCH_SIZES.imports,
  );
  await deleteCorrectionsOfImports(scope, ids);
  const imports = await listImportSamples(scope, ids);
  await updateImportSamples(
    scope,
    imports.map(samples => eraseImportSamples(samples)),
    true,
  );
  return ids.length;
}

async function eraseExpiredShipments(
  scope: TimedScope,
  cutoff: Cutoff,
): Promise<number> {
  const ids = await listExpiredIds(
    scope,
    'shipments',
    cutoff,
    BATCH_SIZES.shipments,
  );
  await eraseShipmentRecords(scope, await getEditedShipments(scope, ids));
  return ids.length;
}

/** Reads the policy anew, so that a longer period stops an erasure that is under way. Returns the number of records erased. */
async function eraseExpiredBatch(scope: TimedScope): Promise<number> {
  const company = await getCompany(scope, scope.now);
  const {mediaRetentionMonths, recipientRetentionMonths} =
    await getRetentionPolicy(scope);
  let erasedCount = 0;
  if (mediaRetentionMonths) {
    erasedCount += await eraseExpiredMedia(
      scope,
      getCutoff(company, mediaRetentionMonths),
    );
  }
  if (recipientRetentionMonths) {
    const cutoff = getCutoff(company, recipientRetentionMonths);
    erasedCount += await eraseExpiredImports(scope, cutoff);
    erasedCount += await eraseExpiredShipments(scope, cutoff);
  }
  return erasedCount;
}

/** Erases one batch, and enqueues itself for the next, so that the batches of several companies interleave. */
export const applyRetentionJob: Job<{companyId: string}> = {
  name: 'apply-retention',
  run: ({pool, clock}, {companyId}) =>
    runTransaction(
      pool,
      async db => {
        if ((await eraseExpiredBatch({db, companyId, now: clock.now()})) > 0) {
          await enqueueJobs(
            db,
            applyRetentionJob,
            [{companyId}],
            BATCH_DELAY_SECONDS,
          );
        }
      },
      companyId,
    ),
};

export const enqueueRetentionJob: Job = {
  name: 'enqueue-retention',
  intervalSeconds: 3600,
  run: async ({pool}) =>
    enqueueJobs(
      pool,
      applyRetentionJob,
      await listCompaniesWithRetention(pool),
    ),
};
