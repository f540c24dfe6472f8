import Big from 'big.js';
import {z} from 'zod';

/** What the driver collects at the stop. Null when there is nothing to collect. */
export const collectAmountSchema = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,2})?$/)
  .nullable();

/** Yields the stored form: two decimals, and null for zero. */
export const collectAmountInputSchema = collectAmountSchema.transform(amount =>
  amount === null || new Big(amount).eq(0) ? null : new Big(amount).toFixed(2),
);
