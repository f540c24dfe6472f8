import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {roundStoredValue} from '../common/units.ts';

const MAX_ZONE_COUNT = 500;
const MAX_QUANTITY = 100_000;

export const COMPLETED_OUTCOMES = ['delivered', 'picked', 'counter'] as const;

/** `failed` is a driver's failed visit, and `returned` is a delivery that was handed back to its client. */
export const WORK_OUTCOMES = [
  ...COMPLETED_OUTCOMES,
  'failed',
  'returned',
] as const;
export type WorkOutcome = (typeof WORK_OUTCOMES)[number];

const quantitySchema = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .overwrite(roundStoredValue);

/** The work that a rate applies to. Null sets no condition. */
export const rateConditionsSchema = z.object({
  outcomes: z
    .array(z.enum(WORK_OUTCOMES))
    .min(1)
    .overwrite(outcomes =>
      WORK_OUTCOMES.filter(outcome => outcomes.includes(outcome)),
    ),
  /** An empty list is stored as null. */
  zoneIds: z
    .array(idSchema)
    .max(MAX_ZONE_COUNT)
    .overwrite(zoneIds => [...new Set(zoneIds)])
    .nullable(),
  /** The band is above `minWeightLb`, up to and including `maxWeightLb`. */
  minWeightLb: quantitySchema.nullable(),
  maxWeightLb: quantitySchema.nullable(),
  /** Only in a driver's rate. */
  clientId: idSchema.nullable(),
  /** The free quantity of each shipment, in the rate's unit. */
  includedQuantity: quantitySchema.nullable(),
});
export type RateConditions = z.output<typeof rateConditionsSchema>;

export const DEFAULT_CONDITIONS: RateConditions = {
  outcomes: [...COMPLETED_OUTCOMES],
  zoneIds: null,
  minWeightLb: null,
  maxWeightLb: null,
  clientId: null,
  includedQuantity: null,
};

/** The conditions as a reader sees them, with names in place of ids. */
export const namedConditionsSchema = rateConditionsSchema
  .omit({zoneIds: true, clientId: true})
  .extend({zoneNames: z.array(z.string()), clientName: z.string().nullable()});
export type NamedConditions = z.output<typeof namedConditionsSchema>;

export function isCompletedOutcome(outcome: WorkOutcome): boolean {
  return DEFAULT_CONDITIONS.outcomes.includes(outcome);
}

export function hasDefaultOutcomes({
  outcomes,
}: Pick<RateConditions, 'outcomes'>): boolean {
  return (
    outcomes.length === COMPLETED_OUTCOMES.length &&
    outcomes.every(isCompletedOutcome)
  );
}

/** Of the rates that match, the highest applies. Each condition has a greater weight than all of the lesser ones together. */
export function getSpecificity(conditions: RateConditions): number {
  const {clientId, zoneIds, minWeightLb, maxWeightLb} = conditions;
  const hasWeightBand = minWeightLb !== null || maxWeightLb !== null;
  return (clientId ? 4 : 0) + (zoneIds ? 2 : 0) + (hasWeightBand ? 1 : 0);
}

/** Returns true when some weight is in every one of `bands`. */
export function hasCommonWeight(...bands: RateConditions[]): boolean {
  return (
    Math.max(...bands.map(band => band.minWeightLb ?? -Infinity)) <
    Math.min(...bands.map(band => band.maxWeightLb ?? Infinity))
  );
}

/** Returns true when some work matches both, and neither is more specific. */
export function canConditionsTie(
  first: RateConditions,
  second: RateConditions,
): boolean {
  const secondZoneIds = new Set(second.zoneIds);
  return (
    getSpecificity(first) === getSpecificity(second) &&
    first.outcomes.some(outcome => second.outcomes.includes(outcome)) &&
    first.clientId === second.clientId &&
    (first.zoneIds?.some(zoneId => secondZoneIds.has(zoneId)) ?? true) &&
    hasCommonWeight(first, second)
  );
}
