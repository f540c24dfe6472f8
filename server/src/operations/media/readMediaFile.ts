import {getScopedDriverId} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {getMedia} from './mediaQueries.ts';

/** The office reads all of the company's media, and a driver only their own uploads. */
export async function readMediaFile(
  context: RequestContext,
  mediaId: string,
): Promise<FileResult> {
  const {accessScope, companyId, dependencies} = context;
  const {mediaType, sha256} = await getMedia(
    context,
    mediaId,
    getScopedDriverId(accessScope),
  );
  return {
    name: mediaId,
    mediaType,
    bytes: await dependencies.mediaStore.readMedia(companyId, sha256),
  };
}
