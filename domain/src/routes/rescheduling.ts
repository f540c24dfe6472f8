import {DomainError} from '../errors/DomainError.ts';
import type {Proof} from '../proofs/proof.ts';
import type {Shipment} from '../shipments/shipment.ts';
import {isAwaitingVisit} from '../shipments/shipmentEditing.ts';
import {
  createShipmentStateError,
  type ShipmentStatus,
} from '../shipments/shipmentTransitions.ts';

type ReschedulableShipment = ShipmentStatus & {proofs: Proof[]};

/** A proof that awaits review may yet complete the shipment. */
function hasProofInReview({proofs}: ReschedulableShipment): boolean {
  return proofs.some(proof => proof.status === 'pending_review');
}

export function isShipmentOnRoute({state}: Pick<Shipment, 'state'>): boolean {
  return state === 'routed' || state === 'loaded' || state === 'out';
}

export function canRescheduleShipment(
  shipment: ReschedulableShipment,
): boolean {
  return isAwaitingVisit(shipment) && !hasProofInReview(shipment);
}

/** An edit that postpones a shipment reschedules it. Any other change of the date only corrects the record. */
export function isPostponement(
  shipment: Shipment,
  serviceDate: string,
  today: string,
): boolean {
  return (
    isAwaitingVisit(shipment) &&
    serviceDate > shipment.serviceDate &&
    serviceDate >= today
  );
}

export function assertShipmentCanReschedule(
  shipment: ReschedulableShipment,
  serviceDate: string,
  today: string,
): void {
  const {id, trackingCode} = shipment;
  if (!isAwaitingVisit(shipment)) {
    throw createShipmentStateError(shipment, 'Cannot reschedule');
  }
  if (hasProofInReview(shipment)) {
    throw new DomainError(
      'shipment_awaits_review',
      `Cannot reschedule shipment ${id}: a proof has status=pending_review`,
      {trackingCode},
    );
  }
  if (serviceDate < today) {
    throw new DomainError(
      'service_date_in_past',
      `serviceDate=${serviceDate} is before today=${today}`,
      {fields: ['serviceDate']},
    );
  }
}
