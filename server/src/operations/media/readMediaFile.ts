import {
  getMediaId,
  getScopedClientId,
  getScopedDriverId,
  requireRecord,
} from '@tramo/domain';
import type {ReadContext} from '../../platform/context.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {getClientMedia, getMedia} from './mediaQueries.ts';

export interface StoredImage {
  mediaType: string;
  /** Null when the file is missing from the media directory. */
  bytes: Uint8Array | null;
}

/** The office reads all of the company's media, a driver their own uploads, and a client what its shipments cite. */
async function readStoredImage(
  context: ReadContext,
  mediaId: string,
): Promise<StoredImage> {
  const {accessScope, companyId, dependencies} = context;
  const clientId = getScopedClientId(accessScope);
  const {mediaType, sha256} = clientId
    ? await getClientMedia(context, mediaId, clientId)
    : await getMedia(context, mediaId, getScopedDriverId(accessScope));
  return {
    mediaType,
    bytes: await dependencies.mediaStore.readMedia(companyId, sha256),
  };
}

export async function readMediaFile(
  context: ReadContext,
  mediaId: string,
): Promise<FileResult> {
  const {mediaType, bytes} = await readStoredImage(context, mediaId);
  return {
    name: mediaId,
    mediaType,
    bytes: requireRecord(bytes, 'media file', mediaId),
  };
}

/** Reads an image for a document, which is rendered even when the file is missing. */
export async function readDocumentImage(
  context: ReadContext,
  mediaUrl: string | null,
): Promise<StoredImage | null> {
  return mediaUrl ? readStoredImage(context, getMediaId(mediaUrl)) : null;
}
