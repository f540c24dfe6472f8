import {runTransaction} from '../../platform/db/runTransaction.ts';
import type {Job} from '../../platform/jobs/job.ts';
import {removeUncitedMedia} from './removeUncitedMedia.ts';
import {
  listAbandonedMediaIds,
  listCompaniesWithMedia,
} from './uncitedMediaQueries.ts';

/** Removes interrupted uploads, and those whose proof never came. A phone keeps its copy until its proof is confirmed. */
export const removeAbandonedMediaJob: Job = {
  name: 'remove-abandoned-media',
  intervalSeconds: 12 * 3600,
  async run({pool, clock, mediaStore}) {
    await mediaStore.removeAbandonedFiles();
    for (const {companyId} of await listCompaniesWithMedia(pool)) {
      const mediaIds = await listAbandonedMediaIds({
        db: pool,
        companyId,
        now: clock.now(),
      });
      if (mediaIds.length > 0) {
        await runTransaction(
          pool,
          db => removeUncitedMedia({db, companyId}, mediaIds),
          companyId,
        );
      }
    }
  },
};
