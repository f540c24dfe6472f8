import {
  applyReceivingScan,
  type ReceivingResult,
  type ReceivingScan,
} from '@tramo/domain';
import {updateBoxes} from '../boxes/boxQueries.ts';
import type {CommandContext} from '../context.ts';
import {appendShipmentEvents} from '../shipments/shipmentEvents.ts';
import {transitionShipments} from '../shipments/transitionShipments.ts';
import {findScanMatch} from './findScanMatch.ts';

export async function receiveBox(
  context: CommandContext,
  {code, confirmed}: ReceivingScan,
): Promise<ReceivingResult> {
  const match = await findScanMatch(context, code);
  const result = applyReceivingScan(match, confirmed, context.now);
  if (result.outcome !== 'received') {
    return result;
  }

  await updateBoxes(context, [result.box]);
  if (result.shipment.state === match.shipment.state) {
    await appendShipmentEvents(context, [match.shipment.id], {
      type: 'box_received',
      details: {boxNumber: result.box.number},
    });
  } else {
    await transitionShipments(context, [match.shipment], result.shipment.state);
  }
  return result;
}
