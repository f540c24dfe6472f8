import {mediaEndpoints, proofEndpoints} from '@tramo/domain';
import {ApiError} from '@/shared/api/ApiError';
import type {ApiClient} from '@/shared/api/createApiClient';
import type {FileSystem} from '@/shared/device/files';
import type {QueuedMedia, QueuedProof} from './queuedProof';

/** Uploads the media, then the proof. Every step is idempotent, so a retry starts from the beginning. */
export async function uploadProof(
  api: ApiClient,
  files: FileSystem,
  {fields, photo, signature}: QueuedProof,
): Promise<void> {
  async function uploadMedia({
    id,
    fileName,
    mediaType,
  }: QueuedMedia): Promise<string> {
    const file = {
      uri: files.getUri('documents', fileName),
      name: fileName,
      mediaType,
    };
    return (await api.request(mediaEndpoints.upload, {body: {id}, file})).url;
  }

  const photoUrl = photo && (await uploadMedia(photo));
  const signatureUrl = signature && (await uploadMedia(signature));
  const proof = await api.request(proofEndpoints.create, {
    body: {...fields, photoUrl, signatureUrl},
  });
  if (proof.id !== fields.id) {
    throw new ApiError('invalid_response');
  }
}
