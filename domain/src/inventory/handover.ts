import {z} from 'zod';
import {
  collectionSchema,
  paymentSchema,
  refunderSchema,
} from '../billing/cash/payment.ts';
import {areUnique} from '../common/collections.ts';
import {idSchema, timestampSchema} from '../common/schemas.ts';
import {mediaUrlSchema} from '../proofs/media.ts';
import {proofReasonSchema, receiverNameSchema} from '../proofs/proof.ts';
import {
  boxSchema,
  shipmentSchema,
  shipmentWithBoxesSchema,
} from '../shipments/shipment.ts';

/** A customer is a shipment's recipient, at the counter. A client is the company that sent it. */
export const RECIPIENT_TYPES = ['customer', 'client'] as const;
export type RecipientType = (typeof RECIPIENT_TYPES)[number];

const MAX_HANDOVER_BOX_COUNT = 1000;

export const newHandoverSchema = z.object({
  recipientType: z.enum(RECIPIENT_TYPES),
  boxIds: z.array(idSchema).min(1).max(MAX_HANDOVER_BOX_COUNT),
  receiverName: receiverNameSchema.min(1),
  signatureUrl: mediaUrlSchema,
  /** What a customer paid for each shipment. */
  payments: z
    .array(paymentSchema.extend({shipmentId: idSchema}))
    .max(MAX_HANDOVER_BOX_COUNT)
    .refine(
      payments => areUnique(payments.map(({shipmentId}) => shipmentId)),
      'Expected each shipmentId once',
    )
    .optional(),
  /** Why a payment differs from the amount due. */
  paymentNote: proofReasonSchema.optional(),
});
export type NewHandover = z.output<typeof newHandoverSchema>;

/** One shipment of a handover, as it was when its boxes left. */
const handoverItemSchema = shipmentSchema
  .pick({type: true, trackingCode: true, recipientName: true, clientName: true})
  .extend({
    id: idSchema,
    shipmentId: idSchema,
    boxes: z.array(boxSchema.pick({id: true, barcode: true})),
    previousState: shipmentSchema.shape.state,
    previousHold: shipmentSchema.shape.hold,
    isVoided: z.boolean(),
    collection: collectionSchema.nullable(),
  });
export type HandoverItem = z.output<typeof handoverItemSchema>;

export const handoverSchema = newHandoverSchema
  .omit({boxIds: true, payments: true, paymentNote: true})
  .extend({
    id: idSchema,
    /** Null once it is erased. */
    signatureUrl: mediaUrlSchema.nullable(),
    authorName: z.string(),
    at: timestampSchema,
    items: z.array(handoverItemSchema),
  })
  .meta({id: 'Handover'});
export type Handover = z.output<typeof handoverSchema>;

export const handoverScanResultSchema = z.object({
  box: boxSchema,
  shipment: shipmentWithBoxesSchema,
});
export type HandoverScanResult = z.output<typeof handoverScanResultSchema>;

export const handoverVoidSchema = z.object({
  reason: proofReasonSchema.min(1),
  /** Voids this shipment's item only. Without it, every item is voided. */
  shipmentId: idSchema.optional(),
  /** Reverses the payments of the voided items. Without it, they stand and are not due again. */
  refundedBy: refunderSchema.extract(['office']).nullish(),
});
export type HandoverVoid = z.output<typeof handoverVoidSchema>;
