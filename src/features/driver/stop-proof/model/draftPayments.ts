import {getAmountDue, type Stop} from '@tramo/domain';
import {
  EMPTY_PAYMENT_INPUT,
  parsePaymentInput,
  type ParsedPayment,
  type PaymentInput,
} from '@/shared/lib/paymentInput';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';

export function getPaymentInput(draft: ProofDraft, stop: Stop): PaymentInput {
  return draft.paymentsByStopId[stop.id] ?? EMPTY_PAYMENT_INPUT;
}

/** The form has no payment fields once the office removes the amount, so their input no longer counts. */
export function parseStopPayment(draft: ProofDraft, stop: Stop): ParsedPayment {
  const amountDue = getAmountDue(stop.shipment);
  return parsePaymentInput(
    amountDue ? getPaymentInput(draft, stop) : EMPTY_PAYMENT_INPUT,
    amountDue,
  );
}
