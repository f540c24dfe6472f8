import {DomainError} from '../errors/DomainError.ts';
import type {Box, Shipment} from '../shipments/shipment.ts';

export function isAwaitingFirstRoute({state, attempts}: Shipment): boolean {
  return attempts === 0 && (state === 'manifested' || state === 'received');
}

/**
 * Returns `box` as it was before its first receipt. `hasStop` tells whether its shipment has a stop
 * on any route, in any state; such a receipt is final.
 */
export function revertReceipt(
  box: Box,
  shipment: Shipment,
  hasStop: boolean,
): Box {
  if (
    box.state !== 'in_warehouse' ||
    hasStop ||
    !isAwaitingFirstRoute(shipment)
  ) {
    throw new DomainError(
      'receipt_not_reversible',
      `Cannot undo the receipt of box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}, hasStop=${hasStop}`,
    );
  }
  return {...box, state: 'expected', receivedAt: null, labelPrinted: false};
}
