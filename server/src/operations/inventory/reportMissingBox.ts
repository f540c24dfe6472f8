import {assertBoxIsInWarehouse, moveBox, type Box} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBox, updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {withdrawIfAwaitingDispatch} from '../routes/stops/withdrawShipment.ts';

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
  await withdrawIfAwaitingDispatch(context, shipment, {
    type: 'box_missing',
    details: {boxNumber: box.number},
  });
  return missingBox;
}
