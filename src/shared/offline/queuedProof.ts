import {z} from 'zod';
import type {ApiErrorCode} from '@/shared/api/ApiError';

export const MEDIA_KINDS = ['photo', 'signature'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_FORMATS = {
  photo: {extension: 'jpg', mediaType: 'image/jpeg'},
  signature: {extension: 'png', mediaType: 'image/png'},
} as const;

const queuedMediaSchema = z.object({
  id: z.string(),
  /** Relative to the documents directory, which moves when iOS updates the app. */
  fileName: z.string(),
});
export type QueuedMedia = z.output<typeof queuedMediaSchema>;

const proofFieldsSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  kind: z.enum(['delivered', 'failed', 'picked']),
  at: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  receiverName: z.string().nullable(),
  reason: z.string().nullable(),
  note: z.string().nullable(),
  overridden: z.boolean(),
  requestReview: z.boolean().optional(),
  pickedBoxes: z
    .array(
      z.object({boxId: z.string().nullable(), code: z.string().nullable()}),
    )
    .nullish(),
  stopVersion: z.string().optional(),
});
export type ProofFields = z.output<typeof proofFieldsSchema>;

const refusalSchema = z.object({
  code: z.custom<ApiErrorCode | 'media_missing'>(
    code => typeof code === 'string',
  ),
  details: z.record(z.string(), z.unknown()),
  /** The file that is missing or that the server does not accept. */
  unusableMedia: z.enum(MEDIA_KINDS).nullable(),
});
export type Refusal = z.output<typeof refusalSchema>;

/**
 * The stored form of a proof that the server has not confirmed. Phones hold such items across upgrades,
 * so it shares no schema with the API. See docs/offline.md before changing it.
 */
export const queuedProofSchema = z.object({
  schemaVersion: z.literal(1),
  sequenceNumber: z.int(),
  authorId: z.string(),
  /** Names the stop in Uploads, also after its route has left the phone. */
  stop: z.object({
    seq: z.int(),
    addressText: z.string(),
    trackingCode: z.string(),
  }),
  fields: proofFieldsSchema,
  photo: queuedMediaSchema.nullable(),
  signature: queuedMediaSchema.nullable(),
  /** Set when a retry cannot succeed, so that the item needs the driver's attention. */
  refusal: refusalSchema.nullable(),
});
export type QueuedProof = z.output<typeof queuedProofSchema>;
