import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {proofSchema} from '../proofs/proof.ts';
import {
  destinationFields,
  shipmentFields,
  shipmentWithBoxesSchema,
} from '../shipments/shipment.ts';

const reviewItemSchema = z
  .object({
    /** The proof's id for the first five types, otherwise the shipment's. */
    id: idSchema,
    type: z.enum([
      'proof_pending_review',
      'undo_requested',
      'box_count_mismatch',
      'proof_flagged',
      'payment_flagged',
      'counter_payment_flagged',
      'pickup_without_proof',
      'box_left_behind',
      'held',
      'max_attempts',
      'return_not_scanned',
      'pickup_not_scanned',
    ]),
    shipmentId: idSchema,
    since: timestampSchema,
    shipment: shipmentWithBoxesSchema,
    /** Every proof of the shipment, in order of arrival. */
    proofs: z.array(proofSchema),
  })
  .meta({id: 'ReviewItem'});
export type ReviewItem = z.output<typeof reviewItemSchema>;

const reviewQuerySchema = pageQuerySchema.extend({
  shipmentId: idSchema.optional(),
});
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

export const pickupCorrectionSchema = z
  .object(shipmentFields)
  .pick({boxCount: true, weightLb: true, volumeFt3: true});
export type PickupCorrection = z.output<typeof pickupCorrectionSchema>;

export const pickupDeliverySchema = z.object({
  /** Defaults to `getDeliveryTrackingCode` of the pickup. */
  trackingCode: shipmentFields.trackingCode.optional(),
  ...destinationFields,
  notes: shipmentFields.notes.default(''),
});
export type PickupDelivery = z.output<typeof pickupDeliverySchema>;

export const reviewEndpoints = {
  list: {
    method: 'get',
    path: '/review-items',
    summary: 'List what needs a decision, oldest shipment first',
    permission: 'runOperations',
    query: reviewQuerySchema,
    response: createPageSchema(reviewItemSchema),
  },
  count: {
    method: 'get',
    path: '/review-items/count',
    summary: 'Count what needs a decision',
    permission: 'runOperations',
    response: z.object({count: z.int()}),
  },
  grantAttempt: {
    method: 'post',
    path: '/shipments/:id/grant-attempt',
    summary: 'Allow one more attempt for a shipment that has none left',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: shipmentWithBoxesSchema,
  },
  clearFlags: {
    method: 'post',
    path: '/proofs/:id/clear-flags',
    summary: 'Take a flagged proof out of Review; it stays applied',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: proofSchema,
  },
  clearPaymentFlag: {
    method: 'post',
    path: '/shipments/:id/clear-payment-flag',
    summary: 'Take a different or missing counter payment out of Review',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: shipmentWithBoxesSchema,
  },
  declineUndo: {
    method: 'post',
    path: '/proofs/:id/decline-undo',
    summary: 'Keep a proof that its driver asked to undo',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: proofSchema,
  },
  waiveProof: {
    method: 'post',
    path: '/shipments/:id/waive-proof',
    summary: 'Leave a pickup that was received without a proof unbilled',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: shipmentWithBoxesSchema,
  },
  correctPickup: {
    method: 'post',
    path: '/shipments/:id/correct-pickup',
    summary: 'Set the boxes, weight and volume of a pickup in review',
    permission: 'resolveReview',
    params: idParamsSchema,
    body: pickupCorrectionSchema,
    response: shipmentWithBoxesSchema,
  },
  createDelivery: {
    method: 'post',
    path: '/shipments/:id/delivery',
    summary: 'Create a received delivery for the boxes of a received pickup',
    permission: 'runOperations',
    params: idParamsSchema,
    body: pickupDeliverySchema,
    status: 201,
    response: shipmentWithBoxesSchema,
  },
} as const satisfies EndpointGroup;
