import type {NewProof} from '@tramo/domain';
import type {ApiErrorCode} from '@/shared/api/ApiError';

export interface QueuedMedia {
  id: string;
  /** Relative to the documents directory. */
  fileName: string;
  mediaType: string;
}

export type ProofFields = Omit<NewProof, 'photoUrl' | 'signatureUrl'>;

/** The stored form of a proof that the server has not confirmed. */
export interface QueuedProof {
  schemaVersion: 1;
  sequenceNumber: number;
  authorId: string;
  fields: ProofFields;
  photo: QueuedMedia | null;
  signature: QueuedMedia | null;
  /** Set when the server refused the proof, which then needs attention instead of a retry. */
  refusal: {code: ApiErrorCode; details: Record<string, unknown>} | null;
}
