import {z} from 'zod';
import {dateSchema, idSchema, nameSchema} from '../common/schemas.ts';
import {billingDetailsSchema} from '../settings/billingDetails.ts';
import {collectionTotalSchema} from './cash/cashLedger.ts';
import {moneySchema} from './money.ts';
import {partyKeySchema} from './party.ts';
import {periodSchema} from './period.ts';
import {WORK_OUTCOMES} from './rateConditions.ts';
import {rateGapSchema} from './rateGaps.ts';
import {settlementLineSchema, WORK_KINDS} from './settlementLine.ts';

export const newAdjustmentSchema = z.object({
  desc: nameSchema,
  amount: moneySchema.max(13).refine(amount => Number(amount) !== 0),
});
export type NewAdjustment = z.output<typeof newAdjustmentSchema>;
export type Adjustment = NewAdjustment & {
  id: string;
  currency: string;
  /** Closing takes the amount off the driver's cash balance. */
  isCashDeduction?: boolean;
};

const settlementWarningSchema = z.object({
  code: z.enum([
    'open_routes',
    'proofs_pending_review',
    'pickups_pending_review',
    'pickups_without_proof',
    'rate_gap',
    'period_not_ended',
    'earlier_work_unsettled',
  ]),
  count: z.int().optional(),
  /** Set on `rate_gap`, whose `count` is the number of stops in the gap. */
  gap: rateGapSchema.optional(),
});
export type SettlementWarning = z.output<typeof settlementWarningSchema>;

/** What a party's period amounts to, whether or not a settlement stores it. */
const settlementPreviewSchema = partyKeySchema.extend({
  ...periodSchema.shape,
  partyName: nameSchema,
  companyName: nameSchema,
  partyBillingDetails: billingDetailsSchema.nullable(),
  companyBillingDetails: billingDetailsSchema.nullable(),
  currency: z.string(),
  lines: z.array(settlementLineSchema),
  total: moneySchema,
  /** What was collected for a client, per currency. It is in neither `lines` nor `total`. */
  collectionTotals: z.array(collectionTotalSchema),
  /** The cash that a driver's draft can still deduct. */
  cashShortage: moneySchema.nullable(),
  /** The dates of the unsettled work that `earlier_work_unsettled` warns of. */
  earlierWorkPeriod: periodSchema.nullable(),
  /** Warnings never block a close; the three fields after them do. */
  warnings: z.array(settlementWarningSchema),
  unratedStopCount: z.int(),
  overlappedSettlement: z.object({id: idSchema, number: z.string()}).nullable(),
  startsTooLate: z.boolean(),
});
export type SettlementPreview = z.output<typeof settlementPreviewSchema>;

export const settlementSchema = settlementPreviewSchema
  .extend({
    id: idSchema,
    state: z.enum(['draft', 'closed']),
    number: z.string().nullable(),
    closedOn: dateSchema.nullable(),
    /** The date on which it was marked paid. It alone can change after the close, so the settlement's documents leave it out. */
    paidOn: dateSchema.nullable(),
  })
  .meta({id: 'Settlement'});
export type Settlement = z.output<typeof settlementSchema>;

/** A settlement, or a party's draft over a period that is not stored. `id` is null until the party has a draft. */
export const settlementViewSchema = settlementSchema.extend({
  id: idSchema.nullable(),
});
export type SettlementView = z.output<typeof settlementViewSchema>;

/** What selects the stops and the collections of a settlement. */
export type SettlementSelector = Pick<
  SettlementView,
  'id' | 'state' | 'number' | 'partyId' | 'periodFrom' | 'periodTo'
>;

export const partyBalanceSchema = settlementPreviewSchema.extend({
  /** The party's draft, whose adjustments the balance includes. */
  draftId: idSchema.nullable(),
});
export type PartyBalance = z.output<typeof partyBalanceSchema>;

export const payEstimateSchema = settlementPreviewSchema.pick({
  periodFrom: true,
  periodTo: true,
  currency: true,
  lines: true,
  total: true,
  unratedStopCount: true,
});
export type PayEstimate = z.output<typeof payEstimateSchema>;

export const settlementStopSchema = z.object({
  /** The id of the proof, or of the handover's item. */
  id: idSchema,
  kind: z.enum(WORK_KINDS),
  date: dateSchema,
  /** Null for a handover at the counter. */
  routeNumber: z.int().nullable(),
  shipmentId: idSchema,
  trackingCode: z.string(),
  recipientName: z.string(),
  addressText: z.string(),
  zoneName: z.string().nullable(),
  outcome: z.enum(WORK_OUTCOMES),
  /** The shipment's own charges with its minimum: signed, not rounded, and before percentages. */
  price: z.string(),
  /** In a correction, each quantity is the signed difference. In a reversal, it is the reversed quantity. */
  boxCount: z.int(),
  weightLb: z.number(),
  volumeFt3: z.number(),
});
export type SettlementStop = z.output<typeof settlementStopSchema>;
