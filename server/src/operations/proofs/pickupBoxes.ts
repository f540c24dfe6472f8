import type {PickedBox, ShipmentWithBoxes} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';

/** Returns `shipment` with a box for each one that the driver collected. */
export async function addExtraBoxes(
  scope: CompanyScope,
  shipment: ShipmentWithBoxes,
  pickedBoxes: PickedBox[] | null,
): Promise<ShipmentWithBoxes> {
  if (!pickedBoxes || pickedBoxes.length <= shipment.boxCount) {
    return shipment;
  }
  await resizeShipmentBoxes(scope, shipment, pickedBoxes.length);
  return getShipment(scope, shipment.id);
}

/** Receives a picked shipment that awaits no box, since no later scan would. */
export async function receiveCompletePickup(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  if (
    shipment.state === 'picked' &&
    shipment.boxes.every(box => box.state !== 'on_vehicle')
  ) {
    await transitionShipments(context, [shipment], 'received');
  }
}
