import {getAmountDue, type Stop} from '@tramo/domain';
import {
  EMPTY_PAYMENT_INPUT,
  parsePaymentInput,
  type ParsedPayment,
  type PaymentInput,
} from '@/shared/lib/paymentInput';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';

/** A payment keeps the amount that it was entered for, also when the office then changes the amount due. */
export function getPaymentInput(draft: ProofDraft, stop: Stop): PaymentInput {
  const input = draft.paymentsByStopId[stop.id];
  if (input?.method && input.amountDue !== getAmountDue(stop.shipment)) {
    return {...input, otherAmount: input.otherAmount ?? input.amountDue};
  }
  return input ?? EMPTY_PAYMENT_INPUT;
}

/** The form has no payment fields once the office removes the amount, so their input no longer counts. */
export function parseStopPayment(draft: ProofDraft, stop: Stop): ParsedPayment {
  const amountDue = getAmountDue(stop.shipment);
  return parsePaymentInput(
    amountDue ? getPaymentInput(draft, stop) : EMPTY_PAYMENT_INPUT,
    amountDue,
  );
}
