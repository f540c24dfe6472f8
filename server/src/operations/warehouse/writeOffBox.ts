import {assertBoxCanBeWrittenOff, type Box} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getBox} from '../../shipments/boxes/boxQueries.ts';
import {writeOffBoxes} from '../../shipments/boxes/writeOffBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {publishHolderChange} from '../routes/publishHolderChange.ts';

export async function writeOffBox(
  context: CommandContext,
  boxId: string,
): Promise<Box> {
  const box = await getBox(context, boxId);
  assertBoxCanBeWrittenOff(box, await getShipment(context, box.shipmentId));

  await writeOffBoxes(context, box.shipmentId, [box]);
  publishHolderChange(context, box);
  return getBox(context, boxId);
}
