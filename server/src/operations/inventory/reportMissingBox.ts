import {
  assertBoxIsInWarehouse,
  moveBox,
  type Box,
  type NewShipmentEvent,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBox, updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {notifyDriverOfShipment} from '../notifications/notifyDriver.ts';
import {withdrawShipment} from '../routes/stops/withdrawShipment.ts';

/** The box's shipment stays in Review until Receiving scans the box or a manager writes it off. */
export async function reportMissingBox(
  context: CommandContext,
  boxId: string,
): Promise<Box> {
  const box = await getBox(context, boxId);
  assertBoxIsInWarehouse(box);
  const shipment = await getShipment(context, box.shipmentId);

  const missingBox = moveBox(box, 'missing');
  await updateBoxes(context, [missingBox]);
  const event: NewShipmentEvent = {
    type: 'box_missing',
    details: {boxNumber: box.number},
  };
  if (shipment.state === 'routed') {
    await notifyDriverOfShipment(context, shipment, {type: 'stop_canceled'});
    await withdrawShipment(context, shipment, event);
  } else {
    await appendShipmentEvents(context, [shipment.id], event);
  }
  return missingBox;
}
