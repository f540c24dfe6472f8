import {
  getElement,
  revertReceipt,
  type Box,
  type NewShipmentEvent,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBoxes, updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {listStops} from '../routes/stops/stopQueries.ts';

export async function undoReceipt(
  context: CommandContext,
  boxId: string,
): Promise<Box> {
  const box = getElement(await getBoxes(context, [boxId]), 0);
  const shipment = await getShipment(context, box.shipmentId);
  const stops = await listStops(context, {shipmentId: shipment.id, limit: 1});
  const expectedBox = revertReceipt(box, shipment, stops.items.length > 0);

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
