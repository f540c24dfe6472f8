import {mediaEndpoints, proofEndpoints, type Proof} from '@tramo/domain';
import {ApiError, hasErrorCode, isTransientError} from '@/shared/api/ApiError';
import {isSessionRejected, type ApiClient} from '@/shared/api/createApiClient';
import type {FileSystem} from '@/shared/device/files';
import {
  MEDIA_FORMATS,
  MEDIA_KINDS,
  type MediaKind,
  type QueuedProof,
  type Refusal,
} from './queuedProof';

export interface ProofSenderOptions {
  api: ApiClient;
  files: FileSystem;
  getUserId: () => string | undefined;
}

type SendResult = {proof: Proof} | {refusal: Refusal};

/** Sends an item's media, then its proof. Rejects when a later attempt can succeed. */
type ProofSender = (item: QueuedProof) => Promise<SendResult>;

/** Rethrows an error that is not a refusal of the item. */
function convertToRefusal(
  error: unknown,
  unusableMedia: MediaKind | null,
): Refusal {
  if (
    !(error instanceof ApiError) ||
    isTransientError(error) ||
    isSessionRejected(error)
  ) {
    throw error;
  }
  return {code: error.code, details: error.details, unusableMedia};
}

function assertIdIsEchoed(response: {id: string}, expectedId: string): void {
  if (response.id !== expectedId) {
    throw new ApiError('invalid_response');
  }
}

export function createProofSender({
  api,
  files,
  getUserId,
}: ProofSenderOptions): ProofSender {
  // A retry skips the media that is already uploaded. After a restart it is sent again, which is idempotent.
  const urlsByMediaId = new Map<string, string>();

  /** `api` uses the session that is current at the call, so no `await` may separate this check from a request. */
  function assertAuthorIsSignedIn({authorId}: QueuedProof): void {
    if (getUserId() !== authorId) {
      throw new Error(`The signed-in user is not authorId=${authorId}`);
    }
  }

  async function sendMedia(
    item: QueuedProof,
    kind: MediaKind,
  ): Promise<Refusal | null> {
    const media = item[kind];
    if (!media || urlsByMediaId.has(media.id)) {
      return null;
    }
    const {id, fileName} = media;
    const uri = files.getUri('documents', fileName);
    // Android reports the upload of a missing file as a lost connection, which would be retried forever.
    if (!(await files.hasFile(uri))) {
      return {code: 'media_missing', details: {}, unusableMedia: kind};
    }

    try {
      assertAuthorIsSignedIn(item);
      const response = await api.request(mediaEndpoints.upload, {
        body: {id},
        file: {uri, name: fileName, mediaType: MEDIA_FORMATS[kind].mediaType},
      });
      assertIdIsEchoed(response, id);
      urlsByMediaId.set(id, response.url);
      return null;
    } catch (error) {
      const isFileUnusable = hasErrorCode(
        error,
        'unsupported_media_type',
        'file_too_large',
        'idempotency_conflict',
      );
      return convertToRefusal(error, isFileUnusable ? kind : null);
    }
  }

  return async item => {
    for (const kind of MEDIA_KINDS) {
      const refusal = await sendMedia(item, kind);
      if (refusal) {
        return {refusal};
      }
    }

    const {fields, photo, signature} = item;
    try {
      assertAuthorIsSignedIn(item);
      const proof = await api.request(proofEndpoints.create, {
        body: {
          ...fields,
          photoUrl: photo && urlsByMediaId.get(photo.id),
          signatureUrl: signature && urlsByMediaId.get(signature.id),
        },
      });
      assertIdIsEchoed(proof, fields.id);
      return {proof};
    } catch (error) {
      const refusal = convertToRefusal(error, null);
      // The server deletes media that no proof cites, so a later attempt must send it again.
      [photo, signature].forEach(
        media => media && urlsByMediaId.delete(media.id),
      );
      return {refusal};
    }
  };
}
