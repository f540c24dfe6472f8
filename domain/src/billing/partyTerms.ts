import {z} from 'zod';
import {nameSchema} from '../common/schemas.ts';
import {priceAmountSchema} from './money.ts';

export const MAX_PERCENTAGE_LINES = 10;

/** In the order in which they are computed: a tax applies to the surcharges. */
export const PERCENTAGE_KINDS = ['surcharge', 'tax'] as const;

export const percentageSchema = z.object({
  label: nameSchema,
  percent: z
    .string()
    .regex(/^\d{1,3}(\.\d{1,4})?$/)
    .refine(percent => Number(percent) <= 100, 'Expected at most 100'),
  kind: z.enum(PERCENTAGE_KINDS),
});
export type Percentage = z.output<typeof percentageSchema>;

export const partyTermsSchema = z.object({
  minimumPerShipment: priceAmountSchema.nullable().default(null),
  percentageLines: z
    .array(percentageSchema)
    .max(MAX_PERCENTAGE_LINES)
    .default([]),
});
export type PartyTerms = z.output<typeof partyTermsSchema>;

export const NO_TERMS: PartyTerms = {
  minimumPerShipment: null,
  percentageLines: [],
};
