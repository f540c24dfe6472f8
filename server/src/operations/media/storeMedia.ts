import {DomainError} from '@tramo/domain';
import {computeFileDigest} from '../../platform/computeFileDigest.ts';
import type {RequestContext} from '../../platform/context.ts';
import {detectImageType} from './detectImageType.ts';
import {getMedia, insertMedia} from './mediaQueries.ts';

/** Writes the file before its record, so that a record always has its bytes. A retry succeeds again. */
export async function storeMedia(
  context: RequestContext,
  mediaId: string,
  temporaryPath: string,
): Promise<void> {
  const media = {
    id: mediaId,
    uploaderId: context.actor.id,
    mediaType: await detectImageType(temporaryPath),
    sha256: await computeFileDigest(temporaryPath),
  };
  await context.dependencies.mediaStore.saveMedia(
    context.companyId,
    media.sha256,
    temporaryPath,
  );
  await insertMedia(context, media);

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
