import {getAmountDue, type Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {PaymentSection} from '@/entities/cash/ui/PaymentSection';
import type {PaymentInput} from '@/shared/lib/paymentInput';
import {getPaymentInput} from '../model/draftPayments';
import {selectPayingStops} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';

/** Each stop records its own payment, because each can belong to another client. */
export function PaymentSections({proof}: {proof: StopProof}): ReactElement[] {
  function savePayment({id, shipment}: Stop, input: PaymentInput): void {
    proof.updateDraft({
      paymentsByStopId: {
        ...proof.getDraft().paymentsByStopId,
        [id]: {...input, amountDue: getAmountDue(shipment)},
      },
    });
  }

  return selectPayingStops(proof.draft, proof.visit.stops).map(stop => (
    <PaymentSection
      key={stop.id}
      shipment={stop.shipment}
      isNamed={proof.visit.stops.length > 1}
      value={getPaymentInput(proof.draft, stop)}
      onChange={input => savePayment(stop, input)}
      error={proof.getInputError('payment')}
    />
  ));
}
