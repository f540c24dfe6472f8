import type {Permission} from '../accounts/permissions.ts';
import type {ShipmentWithBoxes} from './shipment.ts';
import {isShipmentUnrouted} from './shipmentEditing.ts';

/** Counts the received boxes that lowering an unrouted shipment's count to `boxCount` would delete. */
export function countRemovedReceivedBoxes(
  shipment: ShipmentWithBoxes,
  boxCount: number,
): number {
  const receivedBoxes = shipment.boxes.filter(box => box.receivedAt !== null);
  return isShipmentUnrouted(shipment)
    ? Math.max(0, receivedBoxes.length - boxCount)
    : 0;
}

/** Like Undo, removing a box corrects a mistaken receipt. Once a box has left the warehouse, a manager decides. */
export function getBoxRemovalPermission({
  attempts,
  boxes,
}: ShipmentWithBoxes): Permission {
  return attempts === 0 &&
    boxes.every(({state}) => state === 'expected' || state === 'in_warehouse')
    ? 'runOperations'
    : 'resolveReview';
}
