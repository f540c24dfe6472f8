import type {Permission} from '../accounts/permissions.ts';
import {moveBox, moveBoxToVehicle} from './boxCustody.ts';
import type {Box, BoxHolder, ShipmentWithBoxes} from './shipment.ts';
import {getStateFromBoxes} from './shipmentEditing.ts';
import {createShipmentStateError} from './shipmentTransitions.ts';

type Restoration = Pick<ShipmentWithBoxes, 'state' | 'boxes'>;

export function assertShipmentIsCanceled(shipment: ShipmentWithBoxes): void {
  if (shipment.state !== 'canceled') {
    throw createShipmentStateError(shipment, 'Cannot restore');
  }
}

/** Only a manager writes a box off, so only a manager reverts a write-off. */
export function getRestorationPermission({
  boxes,
}: ShipmentWithBoxes): Permission {
  return boxes.some(box => box.state === 'written_off')
    ? 'resolveReview'
    : 'runOperations';
}

/** Makes the boxes in `states` wait for a new receiving scan. */
function expectBoxes(boxes: Box[], states: Box['state'][]): Box[] {
  return boxes.map(box =>
    states.includes(box.state)
      ? {...moveBox(box, 'expected'), receivedAt: null, loadedAt: null}
      : box,
  );
}

function hasBoxOnVehicle(boxes: Box[]): boolean {
  return boxes.some(box => box.state === 'on_vehicle');
}

function restoreDelivery(shipment: ShipmentWithBoxes): Restoration {
  const boxes = expectBoxes(shipment.boxes, ['handed_over', 'written_off']);
  const state = hasBoxOnVehicle(boxes) ? 'returned' : getStateFromBoxes(boxes);
  return {state, boxes};
}

function restoreUncollectedPickup(shipment: ShipmentWithBoxes): Restoration {
  const boxes = expectBoxes(shipment.boxes, [
    'handed_over',
    'written_off',
    'on_vehicle',
  ]);
  return {state: getStateFromBoxes(boxes), boxes};
}

function restoreCollectedPickup(
  shipment: ShipmentWithBoxes,
  collector: BoxHolder,
): Restoration {
  const boxes = shipment.boxes.map(box =>
    box.state === 'written_off' ? moveBoxToVehicle(box, collector) : box,
  );
  return {
    state: hasBoxOnVehicle(boxes) ? 'picked' : 'received',
    boxes,
  };
}

/**
 * Returns the state that follows from where the boxes of a canceled shipment are. It is never on a route.
 * `collector` is the driver of a pickup's applied proof, and null without one.
 */
export function getRestoration(
  shipment: ShipmentWithBoxes,
  collector: BoxHolder | null,
): Restoration {
  if (shipment.type === 'delivery') {
    return restoreDelivery(shipment);
  }
  return collector
    ? restoreCollectedPickup(shipment, collector)
    : restoreUncollectedPickup(shipment);
}
