import type {ShipmentWithBoxes} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {updatePaymentReview} from '../handovers/handoverQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Takes the shipment's counter payment out of Review. The handover and the cash ledger stay unchanged. */
export async function clearCounterPaymentFlag(
  context: CommandContext,
  shipmentId: string,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  await assertShipmentIsInReview(context, shipmentId, [
    'counter_payment_flagged',
  ]);

  await updatePaymentReview(context, shipmentId, false);
  await appendShipmentEvents(context, [shipmentId], {type: 'payment_checked'});
  return shipment;
}
