import {moveBox, type Box} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../eventQueries.ts';
import {updateBoxes} from './boxQueries.ts';

/** Records a manager's decision that `boxes`, all of one shipment, are lost. A later scan receives them again. */
export async function writeOffBoxes(
  context: CommandContext,
  shipmentId: string,
  boxes: Box[],
): Promise<void> {
  if (boxes.length === 0) {
    return;
  }
  await updateBoxes(
    context,
    boxes.map(box => ({...moveBox(box, 'written_off'), loadedAt: null})),
  );
  await appendShipmentEvents(context, [shipmentId], {
    type: 'boxes_written_off',
    details: {boxNumbers: boxes.map(box => box.number)},
  });
}
