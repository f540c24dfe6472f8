import {assertBelowLimit, DomainError, USAGE_LIMITS} from '@tramo/domain';
import {computeFileDigest} from '../../platform/computeFileDigest.ts';
import type {RequestContext} from '../../platform/context.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import {detectImageType} from './detectImageType.ts';
import {getMedia, insertMedia} from './mediaQueries.ts';
import {
  countOtherUncitedMedia,
  countRecentUploads,
} from './uncitedMediaQueries.ts';

async function assertUploadIsAllowed(
  context: RequestContext,
  mediaId: string,
): Promise<void> {
  // Finding citations takes three lookups per upload, so it waits until the plain count reaches the limit.
  if (
    (await countRecentUploads(context)) >= USAGE_LIMITS.uncitedMediaPerDay.limit
  ) {
    assertBelowLimit(
      'uncitedMediaPerDay',
      await countOtherUncitedMedia(context, mediaId),
    );
  }
}

/** Writes the file before its record, so that a record always has its bytes. A retry succeeds again. */
export async function storeMedia(
  context: RequestContext,
  mediaId: string,
  temporaryPath: string,
): Promise<void> {
  await assertUploadIsAllowed(context, mediaId);
  const media = {
    id: mediaId,
    uploaderId: context.actor.id,
    mediaType: await detectImageType(temporaryPath),
    sha256: await computeFileDigest(temporaryPath),
  };
  const {pool, mediaStore} = context.dependencies;
  // The lock on the hash keeps `removeMediaFilesJob` from deleting the file before it has its record.
  await runTransaction(
    pool,
    async db => {
      await mediaStore.saveMedia(
        context.companyId,
        media.sha256,
        temporaryPath,
      );
      await insertMedia({...context, db}, media);
    },
    media.sha256,
  );

  const storedMedia = await getMedia(context, mediaId, null);
  if (
    storedMedia.sha256 !== media.sha256 ||
    storedMedia.uploaderId !== media.uploaderId
  ) {
    throw new DomainError(
      'idempotency_conflict',
      `Media id=${mediaId} already names a different upload`,
    );
  }
}
