import {revertReceipt, type Box, type NewShipmentEvent} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBox, updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {
  appendShipmentEvents,
  listShipmentEvents,
} from '../../shipments/eventQueries.ts';
import {isBoxFromPickup} from '../../shipments/pickupDeliveryQueries.ts';
import {removeShipments} from '../../shipments/removeShipments.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {isShipmentUnmanifested} from '../../shipments/unmanifestedQueries.ts';

/** An unmanifested box is deleted with its shipment, since no client announced it. */
export async function undoReceipt(
  context: CommandContext,
  boxId: string,
): Promise<Box> {
  const box = await getBox(context, boxId);
  const shipment = await getShipment(context, box.shipmentId);
  const expectedBox = revertReceipt(box, shipment, {
    events: await listShipmentEvents(context, shipment.id),
    isFromPickup: await isBoxFromPickup(context, boxId),
  });

  if (
    shipment.boxCount === 1 &&
    (await isShipmentUnmanifested(context, shipment.id))
  ) {
    await removeShipments(context, [shipment.id]);
    return expectedBox;
  }
  await updateBoxes(context, [expectedBox]);
  const event: NewShipmentEvent = {
    type: 'receipt_undone',
    details: {boxNumber: box.number},
  };
  if (shipment.state === 'received') {
    await transitionShipments(context, [shipment], 'manifested', event);
  } else {
    await appendShipmentEvents(context, [shipment.id], event);
  }
  return expectedBox;
}
