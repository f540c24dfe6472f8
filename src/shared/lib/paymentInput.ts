import {
  findPaymentFlag,
  normalizePayment,
  paymentSchema,
  type Payment,
  type PaymentMethod,
} from '@tramo/domain';
import {z} from 'zod';

/** What a user has entered of a payment. */
export interface PaymentInput {
  method: PaymentMethod | null;
  /** Null stands for the amount due. */
  otherAmount: string | null;
}

export const EMPTY_PAYMENT_INPUT: PaymentInput = {
  method: null,
  otherAmount: null,
};

export interface ParsedPayment {
  /** Null when nothing was paid, or while a part is missing. */
  payment: Payment | null;
  missingPart: 'amount' | 'method' | null;
  needsNote: boolean;
}

/** An amount of zero needs no method. */
export function parsePaymentInput(
  {method, otherAmount}: PaymentInput,
  amountDue: string | null,
): ParsedPayment {
  const amount = otherAmount ?? amountDue ?? '0';
  if (!paymentSchema.shape.amount.safeParse(amount).success) {
    return {payment: null, missingPart: 'amount', needsNote: false};
  }
  if (!method && Number(amount) > 0) {
    return {payment: null, missingPart: 'method', needsNote: false};
  }
  const payment = method && normalizePayment({method, amount});
  return {
    payment,
    missingPart: null,
    needsNote: findPaymentFlag(payment, amountDue) !== null,
  };
}

export function createPaymentInputSchema(
  amountDue: string | null,
): z.ZodType<Payment | null, PaymentInput> {
  return z
    .custom<PaymentInput>()
    .transform(input => parsePaymentInput(input, amountDue))
    .refine(({missingPart}) => missingPart === null)
    .transform(({payment}) => payment);
}
