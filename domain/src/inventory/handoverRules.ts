import {DomainError} from '../errors/DomainError.ts';
import {isAppliedSuccess, type Proof} from '../proofs/proof.ts';
import {moveBox} from '../shipments/boxCustody.ts';
import type {
  Box,
  Shipment,
  ShipmentState,
  ShipmentWithBoxes,
} from '../shipments/shipment.ts';
import {isAwaitingVisit} from '../shipments/shipmentEditing.ts';
import {getRestoration} from '../shipments/shipmentRestoration.ts';
import type {Handover, HandoverItem, RecipientType} from './handover.ts';
import {assertBoxIsInWarehouse} from './inventory.ts';

export const BOX_STATES_AFTER_HANDOVER = {
  customer: 'delivered',
  client: 'handed_over',
} as const;

/** A shipment, with those of its boxes that a handover names. */
export interface HandoverSelection {
  shipment: ShipmentWithBoxes;
  boxes: Box[];
}

/**
 * A customer takes every box. A client takes every box that the company holds, so a box that
 * never arrived or is missing does not keep the others here.
 */
function isSelectionComplete(
  recipientType: RecipientType,
  {shipment, boxes}: HandoverSelection,
): boolean {
  const requiredBoxes = shipment.boxes.filter(
    ({state}) =>
      recipientType === 'customer' ||
      state === 'in_warehouse' ||
      state === 'on_vehicle',
  );
  const isOpenPickup = shipment.type === 'pickup' && isAwaitingVisit(shipment);
  return boxes.length === requiredBoxes.length && !isOpenPickup;
}

function assertSelectionCanLeave(
  recipientType: RecipientType,
  selection: HandoverSelection,
): void {
  const {id, trackingCode, type, state, boxCount} = selection.shipment;
  selection.boxes.forEach(assertBoxIsInWarehouse);
  if (
    recipientType === 'customer' &&
    (type === 'pickup' || state === 'canceled')
  ) {
    throw new DomainError(
      'handover_requires_client',
      `Cannot hand ${type} ${id} to a customer: state=${state}`,
      {trackingCode},
    );
  }
  if (!isSelectionComplete(recipientType, selection)) {
    throw new DomainError(
      'handover_incomplete',
      `Cannot hand over part of ${type} ${id}: state=${state}, boxCount=${boxCount}, selectedBoxCount=${selection.boxes.length}`,
      {trackingCode},
    );
  }
}

export function assertHandoverIsAllowed(
  recipientType: RecipientType,
  selections: HandoverSelection[],
): void {
  selections.forEach(selection =>
    assertSelectionCanLeave(recipientType, selection),
  );

  const [first, ...others] = selections.map(({shipment}) => shipment);
  const foreignShipment = others.find(
    ({clientId}) => clientId !== first?.clientId,
  );
  if (recipientType === 'client' && foreignShipment) {
    const {id, trackingCode, clientId, clientName} = foreignShipment;
    throw new DomainError(
      'handover_mixed_clients',
      `Shipment ${id} has clientId=${clientId}, expectedClientId=${first?.clientId}`,
      {trackingCode, clientName},
    );
  }
}

/** A delivery that goes back to its client ends as canceled. A pickup has ended already. */
export function getStateAfterHandover(
  recipientType: RecipientType,
  {type, state}: Pick<Shipment, 'type' | 'state'>,
): ShipmentState {
  if (recipientType === 'customer') {
    return 'delivered';
  }
  return type === 'delivery' ? 'canceled' : state;
}

/** Returns the boxes that left with `item`, and have not been back since. A customer took the whole shipment. */
function listHandedOverBoxes(
  {recipientType, at}: Handover,
  item: HandoverItem,
  {boxes}: ShipmentWithBoxes,
): Box[] {
  if (recipientType === 'customer') {
    return boxes;
  }
  return boxes.filter(
    ({id, state, receivedAt}) =>
      state === 'handed_over' &&
      receivedAt !== null &&
      receivedAt <= at &&
      item.boxes.some(box => box.id === id),
  );
}

/** An item can be voided while `shipment` is as the handover left it. */
export function canVoidHandoverItem(
  handover: Handover,
  item: HandoverItem,
  shipment: ShipmentWithBoxes,
): boolean {
  const {type, previousState, isVoided} = item;
  return (
    !isVoided &&
    shipment.state ===
      getStateAfterHandover(handover.recipientType, {
        type,
        state: previousState,
      }) &&
    listHandedOverBoxes(handover, item, shipment).length > 0
  );
}

/** Returns `shipment` after the void of `item`. A delivery that the handover ended is open again, on no route. */
export function revertHandoverItem(
  handover: Handover,
  item: HandoverItem,
  shipment: ShipmentWithBoxes,
): Pick<ShipmentWithBoxes, 'state' | 'boxes'> {
  const returnedBoxes = listHandedOverBoxes(handover, item, shipment);
  const boxes = shipment.boxes.map(box =>
    returnedBoxes.includes(box) ? moveBox(box, 'in_warehouse') : box,
  );
  return item.previousState === shipment.state
    ? {state: shipment.state, boxes}
    : getRestoration({...shipment, boxes}, null);
}

/** A shipment that is delivered without an applied proof was handed to its customer. */
export function isHandedOver(
  {state, boxes}: ShipmentWithBoxes,
  proofs: Pick<Proof, 'kind' | 'status'>[],
): boolean {
  return (
    boxes.some(box => box.state === 'handed_over') ||
    (state === 'delivered' && !proofs.some(isAppliedSuccess))
  );
}

/** Guards a decision that would contradict a signed handover. A manager voids the handover first. */
export function assertIsNotHandedOver(
  shipment: ShipmentWithBoxes,
  proofs: Proof[],
): void {
  if (isHandedOver(shipment, proofs)) {
    throw new DomainError(
      'shipment_handed_over',
      `Shipment ${shipment.id} was handed over: state=${shipment.state}`,
      {trackingCode: shipment.trackingCode},
    );
  }
}
