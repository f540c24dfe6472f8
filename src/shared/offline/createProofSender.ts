import {mediaEndpoints, proofEndpoints, type Proof} from '@tramo/domain';
import {ApiError, hasErrorCode, isTransientError} from '@/shared/api/ApiError';
import {isSessionRejected, type ApiClient} from '@/shared/api/createApiClient';
import type {FileSystem} from '@/shared/device/files';
import {
  MEDIA_FORMATS,
  MEDIA_KINDS,
  type MediaKind,
  type QueuedProof,
  type QueueItem,
  type Refusal,
} from './queuedProof';

export interface ProofSenderOptions {
  api: ApiClient;
  files: FileSystem;
  getUserId: () => string | undefined;
}

type SendResult = {proof: Proof} | {refusal: Refusal};

/** Sends an undo, or a proof after its media. `isUndone` says that the proof's undo is queued. Rejects when a later attempt can succeed. */
type ProofSender = (item: QueueItem, isUndone: boolean) => Promise<SendResult>;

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
  function assertAuthorIsSignedIn({authorId}: QueueItem): void {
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

  function requestProof(item: QueueItem, isUndone: boolean): Promise<Proof> {
    assertAuthorIsSignedIn(item);
    if (item.type === 'undo') {
      return api.request(proofEndpoints.undo, {params: {id: item.fields.id}});
    }
    const {fields, photo, signature} = item;
    return api.request(proofEndpoints.create, {
      body: {
        ...fields,
        isUndone,
        photoUrl: photo && urlsByMediaId.get(photo.id),
        signatureUrl: signature && urlsByMediaId.get(signature.id),
      },
    });
  }

  return async (item, isUndone) => {
    for (const kind of MEDIA_KINDS) {
      const refusal = item.type === 'proof' && (await sendMedia(item, kind));
      if (refusal) {
        return {refusal};
      }
    }

    try {
      const proof = await requestProof(item, isUndone);
      assertIdIsEchoed(proof, item.fields.id);
      return {proof};
    } catch (error) {
      return {refusal: convertToRefusal(error, null)};
    }
  };
}
