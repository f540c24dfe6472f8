import type {Permission} from '../accounts/permissions.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Box, ShipmentWithBoxes} from './shipment.ts';
import {isShipmentUnrouted} from './shipmentEditing.ts';

function countReceivedBoxes(boxes: Box[]): number {
  return boxes.filter(box => box.receivedAt !== null).length;
}

/** Counts the received boxes that lowering an unrouted shipment's count to `boxCount` would delete. */
export function countRemovedReceivedBoxes(
  shipment: ShipmentWithBoxes,
  boxCount: number,
): number {
  return isShipmentUnrouted(shipment)
    ? Math.max(0, countReceivedBoxes(shipment.boxes) - boxCount)
    : 0;
}

export function assertReceivedBoxesRemain(
  boxes: Box[],
  boxCount: number,
): void {
  const receivedBoxCount = countReceivedBoxes(boxes);
  if (boxCount < receivedBoxCount) {
    throw new DomainError(
      'box_count_below_received',
      `boxCount=${boxCount} is below receivedBoxCount=${receivedBoxCount}`,
      {receivedBoxCount, fields: ['boxCount']},
    );
  }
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
