import {getAmountDue, normalizePayment} from '../billing/cash/payment.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {NewProof, Proof} from './proof.ts';

export type ProofPayment = Pick<Proof, 'payment' | 'amountDue' | 'currency'>;

/** Returns what a new proof of `shipment` stores about money. */
export function getProofPayment(
  proof: Pick<NewProof, 'kind' | 'payment'>,
  shipment: Shipment,
  companyCurrency: string,
): ProofPayment {
  const payment = normalizePayment(proof.payment);
  const amountDue = proof.kind === 'failed' ? null : getAmountDue(shipment);
  const currency = shipment.collectCurrency ?? companyCurrency;
  return {payment, amountDue, currency: payment || amountDue ? currency : null};
}
