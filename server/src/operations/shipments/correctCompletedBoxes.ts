import {
  assertPermission,
  assertReceivedBoxesRemain,
  collectBoxes,
  moveBox,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {correctWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {resizeShipmentBoxes} from '../../shipments/boxes/resizeShipmentBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {receiveCompletePickup} from '../proofs/pickupBoxes.ts';
import {updateBoxReview} from '../proofs/proofQueries.ts';
import {findCollector} from './findCollector.ts';

/** Records a manager's decision that `boxCount` boxes were delivered or collected. */
export async function correctCompletedBoxes(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  boxCount: number,
): Promise<void> {
  assertPermission(context.actor.role, 'resolveReview');
  if (shipment.type === 'pickup') {
    assertReceivedBoxesRemain(shipment.boxes, boxCount);
  }
  await resizeShipmentBoxes(context, shipment, boxCount);
  await correctWork(context, shipment.id, {boxCount});

  const {boxes} = await getShipment(context, shipment.id);
  if (shipment.type === 'delivery') {
    await updateBoxes(
      context,
      boxes
        .filter(box => box.state === 'expected')
        .map(box => moveBox(box, 'delivered')),
    );
    return;
  }
  const collector = await findCollector(context, shipment.id);
  if (collector) {
    await updateBoxes(context, collectBoxes(boxes, null, collector));
    await updateBoxReview(context, shipment.id, false);
    await receiveCompletePickup(context, shipment.id);
  }
}
