import {
  assertHandoverIsAllowed,
  BOX_STATES_AFTER_HANDOVER,
  getStateAfterHandover,
  moveBox,
  type Handover,
  type HandoverSelection,
  type NewHandover,
  type Shipment,
} from '@tramo/domain';
import {
  recordCounterWork,
  recordReturnWork,
} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getBoxes, updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {assertUserUploadedMedia} from '../media/mediaQueries.ts';
import {notifyDriverOfShipment} from '../notifications/notifyDriver.ts';
import {cancelPendingStop} from '../routes/stops/cancelPendingStop.ts';
import {
  assertPaymentsMatchHandover,
  collectAtCounter,
} from './collectAtCounter.ts';
import {getHandover, insertHandover} from './handoverQueries.ts';

async function getSelections(
  context: CommandContext,
  boxIds: string[],
): Promise<HandoverSelection[]> {
  const boxes = await getBoxes(context, boxIds);
  const shipments = await getShipments(context, [
    ...new Set(boxes.map(box => box.shipmentId)),
  ]);
  const selectedIds = new Set(boxIds);
  return shipments.map(shipment => ({
    shipment,
    boxes: shipment.boxes.filter(box => selectedIds.has(box.id)),
  }));
}

async function deliverAtCounter(
  context: CommandContext,
  {items}: Handover,
  shipments: Shipment[],
): Promise<void> {
  await transitionShipments(context, shipments, 'delivered');
  await recordCounterWork(context, items, context.company.today);
}

async function returnToClient(
  context: CommandContext,
  {items, receiverName}: Handover,
  shipments: Shipment[],
): Promise<void> {
  await transitionShipments(
    context,
    shipments.filter(
      shipment => shipment.state !== getStateAfterHandover('client', shipment),
    ),
    'canceled',
    {type: 'canceled', details: {reason: 'returned_to_client', receiverName}},
  );
  await recordReturnWork(context, items, context.company.today);
}

export async function createHandover(
  context: CommandContext,
  newHandover: NewHandover,
): Promise<Handover> {
  const {recipientType, boxIds, receiverName, signatureUrl} = newHandover;
  const selections = await getSelections(context, boxIds);
  const shipments = selections.map(({shipment}) => shipment);
  await assertUserUploadedMedia(context, signatureUrl);
  assertHandoverIsAllowed(recipientType, selections);
  assertPaymentsMatchHandover(newHandover, shipments);

  const handoverId = await insertHandover(context, newHandover, selections);
  for (const shipment of shipments.filter(({state}) => state === 'routed')) {
    await notifyDriverOfShipment(context, shipment, {type: 'stop_canceled'});
    await cancelPendingStop(context, shipment.id);
  }
  await updateBoxes(
    context,
    selections
      .flatMap(({boxes}) => boxes)
      .map(box => moveBox(box, BOX_STATES_AFTER_HANDOVER[recipientType])),
  );
  await appendShipmentEvents(
    context,
    shipments.map(shipment => shipment.id),
    {
      type: 'handed_over',
      details: {handoverId, recipientType, receiverName},
    },
  );

  const handover = await getHandover(context, handoverId);
  if (recipientType === 'customer') {
    await collectAtCounter(context, handover, shipments, newHandover);
    await deliverAtCounter(context, handover, shipments);
  } else {
    await returnToClient(context, handover, shipments);
  }
  return handover;
}
