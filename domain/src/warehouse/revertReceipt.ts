import {DomainError} from '../errors/DomainError.ts';
import type {Box, Shipment} from '../shipments/shipment.ts';

/** A remainder has no stop of its own yet, but its boxes have been on a route. */
export function isAwaitingFirstRoute({
  state,
  attempts,
  remainderOf,
}: Shipment): boolean {
  return (
    attempts === 0 &&
    !remainderOf &&
    (state === 'manifested' || state === 'received')
  );
}

/**
 * Returns `box` as it was before its first receipt. `isFinal` tells whether its shipment
 * has ever been on a route or handed over.
 */
export function revertReceipt(
  box: Box,
  shipment: Shipment,
  isFinal: boolean,
): Box {
  if (
    box.state !== 'in_warehouse' ||
    isFinal ||
    !isAwaitingFirstRoute(shipment)
  ) {
    throw new DomainError(
      'receipt_not_reversible',
      `Cannot undo the receipt of box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}, isFinal=${isFinal}`,
    );
  }
  return {...box, state: 'expected', receivedAt: null, labelPrinted: false};
}
