import {z} from 'zod';
import {settlementSchema} from '../settlement.ts';
import {settlementEndpoints} from '../settlementEndpoints.ts';
import type {EndpointGroup} from '../../common/endpoint.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../../common/schemas.ts';
import {proofReasonSchema, proofSchema} from '../../proofs/proof.ts';
import {
  cashBalanceSchema,
  cashEntrySchema,
  depositAmountSchema,
  routeMoneySchema,
  settlementCollectionSchema,
} from './cashLedger.ts';
import {paymentSchema} from './payment.ts';

const cashEntryQuerySchema = pageQuerySchema.extend({
  driverId: idSchema.optional(),
});
export type CashEntryQuery = z.output<typeof cashEntryQuerySchema>;

const newDepositSchema = depositAmountSchema.extend({driverId: idSchema});
export type NewDeposit = z.output<typeof newDepositSchema>;

export const paymentCorrectionSchema = z.object({
  /** Null when nothing was paid, or all of it was returned. */
  payment: paymentSchema.nullable(),
  reason: proofReasonSchema.min(1),
});
export type PaymentCorrection = z.output<typeof paymentCorrectionSchema>;

export const cashEndpoints = {
  listBalances: {
    method: 'get',
    path: '/cash-balances',
    summary:
      'List the cash and checks that each driver holds, per currency; a driver gets their own',
    permission: 'readRoutes',
    query: cashEntryQuerySchema.pick({driverId: true}),
    response: z.object({items: z.array(cashBalanceSchema)}),
  },
  listEntries: {
    method: 'get',
    path: '/cash-entries',
    summary:
      'List the cash ledger, newest first; a driver gets their own entries',
    permission: 'readRoutes',
    query: cashEntryQuerySchema,
    response: createPageSchema(cashEntrySchema),
  },
  createDeposit: {
    method: 'post',
    path: '/cash-deposits',
    summary: 'Record cash and checks that a driver handed in',
    permission: 'runOperations',
    body: newDepositSchema,
    status: 201,
    response: cashEntrySchema,
  },
  reverseEntry: {
    method: 'post',
    path: '/cash-entries/:id/reverse',
    summary:
      'Reverse a wrong deposit, or record that a collection was returned',
    permission: 'resolveReview',
    params: idParamsSchema,
    status: 201,
    response: cashEntrySchema,
  },
  correctPayment: {
    method: 'post',
    path: '/proofs/:id/correct-payment',
    summary:
      "Replace a proof's collection in the ledger; the proof keeps what its author recorded",
    permission: 'resolveReview',
    params: idParamsSchema,
    body: paymentCorrectionSchema,
    response: proofSchema,
  },
  getRouteMoney: {
    method: 'get',
    path: '/routes/:id/money',
    summary: "Total a route's payments, and list its driver's balances",
    permission: 'runOperations',
    params: idParamsSchema,
    response: routeMoneySchema,
  },
  deductShortage: {
    method: 'post',
    path: '/settlements/:id/cash-deductions',
    summary:
      "Deduct a shortage in a driver's draft; it leaves their balance when the draft closes",
    permission: 'editBilling',
    params: idParamsSchema,
    body: depositAmountSchema.pick({amount: true}),
    status: 201,
    response: settlementSchema,
  },
  listCollections: {
    method: 'get',
    path: '/settlements/:id/collections',
    summary: "List the collections of a client's settlement",
    permission: 'editBilling',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(settlementCollectionSchema),
  },
  listPreviewCollections: {
    method: 'get',
    path: '/settlement-preview/collections',
    summary: "List the collections of a client's preview",
    permission: 'editBilling',
    query: pageQuerySchema.extend(settlementEndpoints.getPreview.query.shape),
    response: createPageSchema(settlementCollectionSchema),
  },
} as const satisfies EndpointGroup;
