import {assertBoxCanBeWrittenOff, getElement, type Box} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBoxes} from '../../shipments/boxes/boxQueries.ts';
import {writeOffBoxes} from '../../shipments/boxes/writeOffBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {publishHolderChange} from '../routes/publishHolderChange.ts';

export async function writeOffBox(
  context: CommandContext,
  boxId: string,
): Promise<Box> {
  const box = getElement(await getBoxes(context, [boxId]), 0);
  assertBoxCanBeWrittenOff(box, await getShipment(context, box.shipmentId));

  await writeOffBoxes(context, box.shipmentId, [box]);
  publishHolderChange(context, box);
  return getElement(await getBoxes(context, [boxId]), 0);
}
