import {DomainError} from '@tramo/domain';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {RequestContext} from '../../platform/context.ts';
import {detectImageType} from './detectImageType.ts';
import {getMedia, insertMedia} from './mediaQueries.ts';

/** Writes the file before its record, so that a record always has its bytes. A retry succeeds again. */
export async function storeMedia(
  context: RequestContext,
  mediaId: string,
  bytes: Uint8Array,
): Promise<void> {
  const media = {
    id: mediaId,
    uploaderId: context.actor.id,
    mediaType: await detectImageType(bytes),
    sha256: computeSha256(bytes),
  };
  await context.dependencies.mediaStore.writeMedia(
    context.companyId,
    media.sha256,
    bytes,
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
