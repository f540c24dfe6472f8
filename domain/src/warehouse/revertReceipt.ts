import {DomainError} from '../errors/DomainError.ts';
import type {Box, Shipment} from '../shipments/shipment.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';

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

interface BoxHistory {
  /** The events of the box's shipment. */
  events: ShipmentEvent[];
  /** True when a delivery took the box from a pickup, so that there is no scan to undo. */
  isFromPickup: boolean;
}

/** Returns `box` as it was before its first receipt. */
export function revertReceipt(
  box: Box,
  shipment: Shipment,
  {events, isFromPickup}: BoxHistory,
): Box {
  const wasRoutedOrHandedOver = events.some(
    ({type}) => type === 'routed' || type === 'handed_over',
  );
  if (
    box.state !== 'in_warehouse' ||
    wasRoutedOrHandedOver ||
    isFromPickup ||
    !isAwaitingFirstRoute(shipment)
  ) {
    throw new DomainError(
      'receipt_not_reversible',
      `Cannot undo the receipt of box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}, wasRoutedOrHandedOver=${wasRoutedOrHandedOver}, isFromPickup=${isFromPickup}`,
    );
  }
  return {...box, state: 'expected', receivedAt: null, labelPrinted: false};
}
