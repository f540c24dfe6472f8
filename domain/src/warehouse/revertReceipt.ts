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

/** Returns `box` as it was before its first receipt. `events` is the history of `shipment`. */
export function revertReceipt(
  box: Box,
  shipment: Shipment,
  events: ShipmentEvent[],
): Box {
  const wasRoutedOrHandedOver = events.some(
    ({type}) => type === 'routed' || type === 'handed_over',
  );
  if (
    box.state !== 'in_warehouse' ||
    wasRoutedOrHandedOver ||
    !isAwaitingFirstRoute(shipment)
  ) {
    throw new DomainError(
      'receipt_not_reversible',
      `Cannot undo the receipt of box ${box.id}: boxState=${box.state}, shipmentState=${shipment.state}, wasRoutedOrHandedOver=${wasRoutedOrHandedOver}`,
    );
  }
  return {...box, state: 'expected', receivedAt: null, labelPrinted: false};
}
