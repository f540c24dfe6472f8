import {z} from 'zod';

/** Turns typed text, with a decimal comma or point, into a decimal string without passing through a float. */
export const typedAmountSchema = z
  .string()
  .trim()
  .regex(/^\d*[.,]?\d*$/)
  .transform(text =>
    text.replace(',', '.').replace(/\.$/, '').replace(/^\./, '0.'),
  );
