import type {ShipmentWithBoxes} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment, updateShipment} from '../../shipments/shipmentQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Leaves exactly one attempt, also when the company has lowered `maxAttempts` since the last one. */
export async function grantAttempt(
  context: CommandContext,
  shipmentId: string,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  await assertShipmentIsInReview(context, shipmentId, ['max_attempts']);

  const extraAttempts = shipment.attempts + 1 - context.company.maxAttempts;
  await updateShipment(context, {...shipment, extraAttempts});
  await appendShipmentEvents(context, [shipmentId], {type: 'attempt_granted'});
  return {...shipment, extraAttempts};
}
