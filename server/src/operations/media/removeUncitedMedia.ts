import type {CompanyScope} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import type {Job} from '../../platform/jobs/job.ts';
import {enqueueJobs} from '../../platform/jobs/jobQueries.ts';
import {deleteUncitedMedia, hasMediaWithHash} from './mediaRemovalQueries.ts';

/** Records with equal bytes share a file. An upload takes the same lock, so the file of a new record is never deleted. */
export const removeMediaFilesJob: Job<{companyId: string; hashes: string[]}> = {
  name: 'remove-media-files',
  options: {retryLimit: 16, retryDelay: 10, retryBackoff: true},
  async run({pool, mediaStore}, {companyId, hashes}) {
    for (const sha256 of hashes) {
      await runTransaction(
        pool,
        async db => {
          if (!(await hasMediaWithHash({db, companyId}, sha256))) {
            await mediaStore.deleteMedia(companyId, sha256);
          }
        },
        sha256,
      );
    }
  },
};

/** Deletes those of `mediaIds` that nothing cites. Their files follow after the commit. */
export async function removeUncitedMedia(
  scope: CompanyScope,
  mediaIds: string[],
): Promise<void> {
  const hashes = await deleteUncitedMedia(scope, mediaIds);
  if (hashes.length > 0) {
    await enqueueJobs(scope.db, removeMediaFilesJob, [
      {companyId: scope.companyId, hashes},
    ]);
  }
}
