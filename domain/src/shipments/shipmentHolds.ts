import {DomainError} from '../errors/DomainError.ts';
import type {Shipment, ShipmentWithBoxes} from './shipment.ts';
import {isAwaitingVisit} from './shipmentEditing.ts';

export function getAttemptLimit(
  {extraAttempts}: Shipment,
  maxAttempts: number,
): number {
  return maxAttempts + extraAttempts;
}

/** A shipment with a hold, with no attempt left or with a missing box is not routable. */
export function isShipmentOnHold(
  shipment: ShipmentWithBoxes,
  maxAttempts: number,
): boolean {
  return (
    shipment.hold !== null ||
    shipment.attempts >= getAttemptLimit(shipment, maxAttempts) ||
    shipment.boxes.some(box => box.state === 'missing')
  );
}

export function isShipmentAwaitingDispatch({state}: Shipment): boolean {
  return state === 'routed' || state === 'loaded';
}

/** A shipment that is out again is not held, since the outcome of that visit decides. */
export function canHoldForOffice(shipment: Shipment): boolean {
  return (
    shipment.hold === null &&
    shipment.state !== 'out' &&
    isAwaitingVisit(shipment)
  );
}

export function canHoldForClient({type, state, hold}: Shipment): boolean {
  return (
    type === 'delivery' &&
    hold !== 'for_client' &&
    (state === 'received' || state === 'failed' || state === 'returned')
  );
}

export function assertShipmentHasHold({id, hold}: Shipment): void {
  if (hold === null) {
    throw new DomainError('review_item_resolved', `Shipment ${id} has no hold`);
  }
}
