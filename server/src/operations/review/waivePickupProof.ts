import type {ShipmentWithBoxes} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {
  getShipment,
  updateLacksProof,
} from '../../shipments/shipmentQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Leaves a received pickup unbilled, as when its sender brought the boxes in. */
export async function waivePickupProof(
  context: CommandContext,
  shipmentId: string,
): Promise<ShipmentWithBoxes> {
  const shipment = await getShipment(context, shipmentId);
  await assertShipmentIsInReview(context, shipmentId, ['pickup_without_proof']);

  await updateLacksProof(context, shipmentId, false);
  await appendShipmentEvents(context, [shipmentId], {type: 'proof_waived'});
  return shipment;
}
