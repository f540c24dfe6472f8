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
  undeliveredBoxes: z
    .array(z.object({boxId: z.string(), reason: z.string()}))
    .optional(),
  scannedBoxIds: z.array(z.string()).optional(),
  unreadableBoxIds: z.array(z.string()).optional(),
  isLeftAtDoor: z.boolean().optional(),
  payment: z
    .object({
      method: z.enum(['cash', 'check', 'card', 'transfer']),
      amount: z.string(),
    })
    .nullish(),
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

export const QUEUE_SCHEMA_VERSION = 2;

const itemFields = {
  /** Version 2 added undos, payments, the box fields of a delivery, and files that several items share. */
  schemaVersion: z.literal([1, QUEUE_SCHEMA_VERSION]),
  sequenceNumber: z.int(),
  authorId: z.string(),
  /** Names the stop in Uploads, also after its route has left the phone. */
  stop: z.object({
    seq: z.int(),
    addressText: z.string(),
    trackingCode: z.string(),
  }),
  /** Set when a retry cannot succeed, so that the item needs the driver's attention. */
  refusal: refusalSchema.nullable(),
};

const queuedProofSchema = z.object({
  ...itemFields,
  /** Absent from the items of version 1. */
  type: z.literal('proof').default('proof'),
  fields: proofFieldsSchema,
  photo: queuedMediaSchema.nullable(),
  signature: queuedMediaSchema.nullable(),
});
export type QueuedProof = z.output<typeof queuedProofSchema>;

const queuedUndoSchema = z.object({
  ...itemFields,
  type: z.literal('undo'),
  /** The proof is paid, so the office decides and its stop stays finished. */
  isPaid: z.boolean().optional(),
  /** Those of the proof to undo. */
  fields: proofFieldsSchema.pick({
    id: true,
    stopId: true,
    kind: true,
    at: true,
  }),
});
export type QueuedUndo = z.output<typeof queuedUndoSchema>;

/**
 * The stored form of a proof or an undo that the server has not confirmed. Phones hold such items across upgrades,
 * so it shares no schema with the API. See docs/offline.md before changing it.
 */
export const queueItemSchema = z.union([queuedProofSchema, queuedUndoSchema]);
export type QueueItem = z.output<typeof queueItemSchema>;

/** Returns `item` ready for another upload, without the file that caused its refusal. */
export function clearRefusal<Item extends QueueItem>(item: Item): Item {
  const unusableMedia = item.refusal?.unusableMedia;
  return {
    ...item,
    ...(unusableMedia && {[unusableMedia]: null}),
    refusal: null,
  };
}
