import {
  canVoidHandoverItem,
  createShipmentStateError,
  DomainError,
  revertHandoverItem,
  type Handover,
  type HandoverItem,
  type HandoverVoid,
  type NewShipmentEvent,
} from '@tramo/domain';
import {reverseCashEntry} from '../../billing/cash/cashCommands.ts';
import {reverseWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {updateHolds} from '../../shipments/holdQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {assertPickupIsNotVoided} from '../shipments/restoreShipment.ts';
import {getHandover, updateItemsAsVoided} from './handoverQueries.ts';

/** Returns the item's boxes to the warehouse, and its shipment to what it was before. */
async function voidItem(
  context: CommandContext,
  handover: Handover,
  item: HandoverItem,
  reason: string,
): Promise<void> {
  const shipment = await getShipment(context, item.shipmentId);
  if (!canVoidHandoverItem(handover, item, shipment)) {
    throw createShipmentStateError(shipment, 'Changed since its handover');
  }

  const {state, boxes} = revertHandoverItem(handover, item, shipment);
  await updateBoxes(context, boxes);
  const event: NewShipmentEvent = {type: 'handover_voided', details: {reason}};
  if (state === shipment.state) {
    await appendShipmentEvents(context, [shipment.id], event);
  } else {
    await assertPickupIsNotVoided(context, shipment.id);
    await transitionShipments(context, [shipment], state, event);
  }
  await reverseWork(context, item);
}

export async function voidHandover(
  context: CommandContext,
  handoverId: string,
  {reason, shipmentId, refundedBy}: HandoverVoid,
): Promise<Handover> {
  const handover = await getHandover(context, handoverId);
  const items = handover.items.filter(
    item => !item.isVoided && (!shipmentId || item.shipmentId === shipmentId),
  );
  if (items.length === 0) {
    throw new DomainError(
      'handover_already_voided',
      `Handover ${handoverId} has no item to void: shipmentId=${shipmentId}`,
    );
  }

  for (const item of items) {
    await voidItem(context, handover, item, reason);
    if (refundedBy && item.collection) {
      await reverseCashEntry(context, item.collection.id);
    }
  }
  await updateHolds(
    context,
    items.map(item => ({id: item.shipmentId, hold: item.previousHold})),
  );
  await updateItemsAsVoided(
    context,
    items.map(item => item.id),
  );
  return getHandover(context, handoverId);
}
