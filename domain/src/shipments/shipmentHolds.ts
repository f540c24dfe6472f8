import type {Shipment, ShipmentWithBoxes} from './shipment.ts';

export function getAttemptLimit(
  {extraAttempts}: Shipment,
  maxAttempts: number,
): number {
  return maxAttempts + extraAttempts;
}

/** A shipment with no attempt left or with a missing box is in Review, and not routable. */
export function isShipmentOnHold(
  shipment: ShipmentWithBoxes,
  maxAttempts: number,
): boolean {
  return (
    shipment.attempts >= getAttemptLimit(shipment, maxAttempts) ||
    shipment.boxes.some(box => box.state === 'missing')
  );
}
