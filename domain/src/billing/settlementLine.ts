import {z} from 'zod';
import {dateSchema, idSchema} from '../common/schemas.ts';
import {UNIT_SYSTEMS} from '../common/units.ts';
import {moneySchema, rateAmountSchema} from './money.ts';
import {percentageSchema} from './partyTerms.ts';
import {RATE_UNITS} from './rate.ts';
import {namedConditionsSchema} from './rateConditions.ts';

/** Work of the period, work that arrived after its own period closed, and settled work that was corrected or voided. */
export const WORK_KINDS = [
  'period',
  'prior',
  'correction',
  'reversal',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

const pricedLineSchema = z.object({
  id: z.string(),
  desc: z.string(),
  qty: z.number(),
  amount: moneySchema,
  /** Set when the line changes settled work: the number of the settlement that holds it. */
  reversedNumber: z.string().nullable(),
});

/** `unitSystem` is the one in which the weight band is shown. */
const lineConditionsSchema = namedConditionsSchema.extend({
  unitSystem: z.enum(UNIT_SYSTEMS),
});
export type LineConditions = z.output<typeof lineConditionsSchema>;

const workLineSchema = pricedLineSchema.extend({
  kind: z.enum(WORK_KINDS),
  unit: z.enum(RATE_UNITS),
  rate: rateAmountSchema,
  /** Absent, as `conditions` is, from a settlement that version 1.0.0 closed. */
  rateId: z.string().optional(),
  conditions: lineConditionsSchema.optional(),
  /** The dates of the first and the last work of the line. */
  dateFrom: dateSchema,
  dateTo: dateSchema,
});
export type WorkLine = z.output<typeof workLineSchema>;

/** `qty` counts the shipments that are raised to the minimum. */
const minimumLineSchema = pricedLineSchema.extend({
  kind: z.literal('minimum'),
  unit: z.literal('minimum'),
});
export type MinimumLine = z.output<typeof minimumLineSchema>;

const chargeLineSchema = pricedLineSchema.extend({
  kind: z.literal('charge'),
  unit: z.literal('charge'),
  label: z.string(),
  shipmentId: idSchema,
  trackingCode: z.string(),
});
export type ChargeLine = z.output<typeof chargeLineSchema>;

const percentageLineSchema = pricedLineSchema.extend({
  ...percentageSchema.shape,
  unit: z.literal('percent'),
  /** The sum of the lines that `percent` applies to. */
  base: moneySchema,
});
export type PercentageLine = z.output<typeof percentageLineSchema>;

const adjustmentLineSchema = z.object({
  id: idSchema,
  kind: z.literal('adjustment'),
  desc: z.string(),
  qty: z.literal(1),
  unit: z.literal('adjustment'),
  amount: moneySchema,
});
export type AdjustmentLine = z.output<typeof adjustmentLineSchema>;

export const settlementLineSchema = z.union([
  workLineSchema,
  minimumLineSchema,
  chargeLineSchema,
  percentageLineSchema,
  adjustmentLineSchema,
]);
export type SettlementLine = z.output<typeof settlementLineSchema>;

export function isWorkLine(line: SettlementLine): line is WorkLine {
  return WORK_KINDS.some(kind => kind === line.kind);
}
