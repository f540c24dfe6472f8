import {
  applyReceivingScan,
  getElement,
  isAwaitingReturn,
  isAwaitingReview,
  type ReceivingResult,
  type ReceivingScan,
  type ScanMatch,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {
  getShipment,
  updateAttemptCounts,
} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {publishHolderChange} from '../routes/publishHolderChange.ts';
import {cancelPendingStop} from '../routes/stops/cancelPendingStop.ts';
import {failStops} from '../routes/stops/failStops.ts';
import {findPendingStop, getStop} from '../routes/stops/stopQueries.ts';

/** Saves the scanned box, and makes `shipment` received when that box was the last one awaited. */
async function saveReceipt(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  {box, shipment: {state: nextState}}: ReceivingResult,
): Promise<void> {
  await updateBoxes(context, [box]);
  if (nextState === shipment.state) {
    await appendShipmentEvents(context, [shipment.id], {
      type: 'box_received',
      details: {boxNumber: box.number},
    });
    return;
  }
  if (shipment.state === 'routed') {
    // A pickup that arrives before its route departs leaves nothing to collect.
    await cancelPendingStop(context, shipment.id);
  }
  await transitionShipments(context, [shipment], nextState);
}

/** Takes a delivery that is still `out` or `failed` through the steps that closing its route would. */
async function markReturned(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
): Promise<void> {
  const stop = await findPendingStop(context, shipment.id);
  if (stop) {
    const isVisited = isAwaitingReview(await getStop(context, stop.id));
    await failStops(
      context,
      {id: stop.routeId, number: stop.routeNumber, driverId: stop.driverId},
      [{id: stop.id, shipment}],
      isVisited ? 'failed' : 'not_attempted',
    );
    await notifyDriverOfStop(context, stop.id, {type: 'stop_returned'});
  }
  await transitionShipments(
    context,
    [{...shipment, state: 'failed'}],
    'returned',
  );
}

async function saveReturn(
  context: CommandContext,
  shipment: ShipmentWithBoxes,
  result: ReceivingResult,
): Promise<ReceivingResult> {
  if (shipment.state !== 'returned') {
    await markReturned(context, shipment);
  }
  await saveReceipt(context, {...shipment, state: 'returned'}, result);
  if (result.shipment.state === 'received') {
    await updateAttemptCounts(context, [shipment.id]);
  }
  return {...result, shipment: await getShipment(context, shipment.id)};
}

export async function receiveBox(
  context: CommandContext,
  match: ScanMatch,
  scan: ReceivingScan,
): Promise<ReceivingResult> {
  const result = applyReceivingScan(match, scan, context.now);
  if (result.outcome === 'set_aside') {
    await updateBoxes(context, [result.box]);
    await appendShipmentEvents(context, [match.shipment.id], {
      type: 'box_set_aside',
      details: {boxNumber: result.box.number},
    });
  }
  if (result.outcome !== 'received') {
    return result;
  }
  publishHolderChange(
    context,
    getElement(match.shipment.boxes, result.box.number - 1),
  );
  if (isAwaitingReturn(match.shipment)) {
    return saveReturn(context, match.shipment, result);
  }
  await saveReceipt(context, match.shipment, result);
  return result;
}
