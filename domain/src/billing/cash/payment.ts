import Big from 'big.js';
import {z} from 'zod';
import {idSchema} from '../../common/schemas.ts';
import {collectAmountSchema} from '../../shipments/collectAmount.ts';
import type {Shipment} from '../../shipments/shipment.ts';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'check'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The driver carries these until a deposit. The others are electronic. */
export const HELD_METHODS: PaymentMethod[] = ['cash', 'check'];

export const PAYMENT_METHOD_TEXT = {
  en: {cash: 'Cash', transfer: 'Mobile', card: 'Card', check: 'Check'},
  es: {cash: 'Efectivo', transfer: 'Móvil', card: 'Tarjeta', check: 'Cheque'},
};

export const PAYMENT_FLAGS = ['payment_missing', 'payment_differs'] as const;
type PaymentFlag = (typeof PAYMENT_FLAGS)[number];

export const paymentSchema = z.object({
  method: z.enum(PAYMENT_METHODS),
  amount: collectAmountSchema.unwrap(),
});
export type Payment = z.output<typeof paymentSchema>;

/** Who gave a payment back. A refund by the office leaves the driver's balance as it is. */
export const refunderSchema = z.enum(['driver', 'office']);
export type Refunder = z.output<typeof refunderSchema>;

/** A payment that the ledger holds, and that is not refunded. `id` is that of its entry. */
export const collectionSchema = paymentSchema.extend({
  id: idSchema,
  currency: z.string(),
});
export type Collection = z.output<typeof collectionSchema>;

/** Returns the stored form: two decimals, and null when nothing was paid. */
export function normalizePayment(
  payment: Payment | null | undefined,
): Payment | null {
  return payment && new Big(payment.amount).gt(0)
    ? {method: payment.method, amount: new Big(payment.amount).toFixed(2)}
    : null;
}

/** Returns `amount - deduction`, or null when nothing remains. */
export function getRemainingAmount(
  amount: string,
  deduction: string,
): string | null {
  const remainder = new Big(amount).minus(deduction);
  return remainder.gt(0) ? remainder.toFixed(2) : null;
}

/** Money that was kept after a voided or rejected proof is not due again. */
export function getAmountDue({
  collectAmount,
  collectedAmount,
}: Pick<Shipment, 'collectAmount' | 'collectedAmount'>): string | null {
  return getRemainingAmount(collectAmount ?? '0', collectedAmount ?? '0');
}

/** Both arguments are in their stored form. */
export function findPaymentFlag(
  payment: Payment | null,
  amountDue: string | null,
): PaymentFlag | null {
  if (!payment) {
    return amountDue ? 'payment_missing' : null;
  }
  return payment.amount === amountDue ? null : 'payment_differs';
}

/** Both arguments are in their stored form. */
export function isSamePayment(
  first: Payment | null,
  second: Payment | null,
): boolean {
  return first?.method === second?.method && first?.amount === second?.amount;
}

export function hasPaymentFlag({flags}: {flags: string[]}): boolean {
  return PAYMENT_FLAGS.some(flag => flags.includes(flag));
}

export function hasOnlyPaymentFlags({flags}: {flags: string[]}): boolean {
  return flags.every(flag => hasPaymentFlag({flags: [flag]}));
}
