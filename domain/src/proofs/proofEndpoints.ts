import {z} from 'zod';
import {localeQuerySchema} from '../accounts/company.ts';
import {refunderSchema} from '../billing/cash/payment.ts';
import {PDF_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {
  newProofSchema,
  proofReasonSchema,
  proofSchema,
  receiverNameSchema,
  type Proof,
} from './proof.ts';
import {isUndoInReview} from './proofUndo.ts';

const proofQuerySchema = pageQuerySchema.extend({
  shipmentId: idSchema.optional(),
  routeId: idSchema.optional(),
});
export type ProofQuery = z.output<typeof proofQuerySchema>;

export const voidProofSchema = z.object({
  reason: proofReasonSchema.min(1),
  /** Reverses the proof's payment. Without it, the payment stands and is not due again. */
  refundedBy: refunderSchema.nullish(),
});
export type ProofVoid = z.output<typeof voidProofSchema>;

export const officeProofSchema = z.object({
  receiverName: receiverNameSchema.min(1),
  reason: proofReasonSchema.min(1),
  /** What the route's driver collected. */
  payment: newProofSchema.shape.payment,
});
export type OfficeProof = z.output<typeof officeProofSchema>;

export const proofEndpoints = {
  list: {
    method: 'get',
    path: '/proofs',
    summary: 'List proofs in order of arrival; a driver gets their own',
    permission: 'readProofs',
    query: proofQuerySchema,
    response: createPageSchema(proofSchema),
  },
  create: {
    method: 'post',
    path: '/proofs',
    summary: "Record a proof for one of the driver's stops",
    permission: 'uploadProof',
    body: newProofSchema,
    status: 201,
    isDeferred: (proof: Proof) => proof.status === 'pending_review',
    response: proofSchema,
  },
  undo: {
    method: 'post',
    path: '/proofs/:id/undo',
    summary:
      "Void the driver's own proof and reopen its stop, or else ask a manager to",
    permission: 'uploadProof',
    params: idParamsSchema,
    isDeferred: (proof: Proof) => isUndoInReview(proof),
    response: proofSchema,
  },
  createOfficeProof: {
    method: 'post',
    path: '/shipments/:id/office-proof',
    summary: "Complete a shipment's latest dispatched stop from the office",
    permission: 'resolveReview',
    params: idParamsSchema,
    body: officeProofSchema,
    status: 201,
    response: proofSchema,
  },
  accept: {
    method: 'post',
    path: '/proofs/:id/accept',
    summary: 'Apply a proof pending review, and void the one that it replaces',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: proofSchema,
  },
  reject: {
    method: 'post',
    path: '/proofs/:id/reject',
    summary: 'Reject a proof pending review',
    permission: 'resolveReview',
    params: idParamsSchema,
    response: proofSchema,
  },
  void: {
    method: 'post',
    path: '/proofs/:id/void',
    summary:
      'Void an applied delivery or pickup, or a failure that its driver asked to undo',
    permission: 'resolveReview',
    params: idParamsSchema,
    body: voidProofSchema,
    response: proofSchema,
  },
  getPdf: {
    method: 'get',
    path: '/proofs/:id/pdf',
    summary: "Render a proof, by default in the company's language",
    permission: 'manageShipments',
    params: idParamsSchema,
    query: localeQuerySchema,
    responseMediaType: PDF_MEDIA_TYPE,
  },
} as const satisfies EndpointGroup;
