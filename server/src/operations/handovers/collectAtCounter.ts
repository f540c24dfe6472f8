import {
  DomainError,
  findPaymentFlag,
  getAmountDue,
  normalizePayment,
  requireRecord,
  type Handover,
  type NewHandover,
  type Shipment,
} from '@tramo/domain';
import {recordCollection} from '../../billing/cash/cashCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {updatePaymentReview} from './handoverQueries.ts';

export function assertPaymentsMatchHandover(
  {recipientType, payments = []}: NewHandover,
  shipments: Shipment[],
): void {
  const unmatchedPayment = payments.find(
    ({shipmentId}) =>
      recipientType !== 'customer' ||
      !shipments.some(({id}) => id === shipmentId),
  );
  if (unmatchedPayment) {
    throw new DomainError(
      'payment_not_in_handover',
      `The handover gives no customer shipmentId=${unmatchedPayment.shipmentId}: recipientType=${recipientType}`,
    );
  }
}

/** Records each shipment's payment, or that the amount due was not paid. A different or missing payment goes to Review. */
export async function collectAtCounter(
  context: CommandContext,
  {items}: Handover,
  shipments: Shipment[],
  {payments = [], paymentNote: reason}: NewHandover,
): Promise<void> {
  for (const {id: handoverItemId, shipmentId} of items) {
    const shipment = requireRecord(
      shipments.find(({id}) => id === shipmentId),
      'shipment',
      shipmentId,
    );
    const payment = normalizePayment(
      payments.find(other => other.shipmentId === shipmentId),
    );
    const amountDue = getAmountDue(shipment);
    if (findPaymentFlag(payment, amountDue)) {
      await updatePaymentReview(context, shipmentId, true);
    }
    if (payment) {
      await recordCollection(
        context,
        shipment,
        {...payment, reason},
        {handoverItemId, date: context.company.today},
      );
    } else if (amountDue) {
      await appendShipmentEvents(context, [shipmentId], {
        type: 'payment_skipped',
        details: {
          amount: amountDue,
          currency: shipment.collectCurrency ?? context.company.currency,
          reason,
        },
      });
    }
  }
}
