import {DomainError} from '../errors/DomainError.ts';
import {isAppliedSuccess, type Proof} from '../proofs/proof.ts';
import {appendCodeSuffix} from '../shipments/barcodes.ts';
import {countBoxesInState} from '../shipments/boxCustody.ts';
import type {Box, Shipment} from '../shipments/shipment.ts';
import {wasEverDispatched} from '../shipments/shipmentEditing.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';

interface ShipmentHistory extends Pick<Shipment, 'type' | 'state'> {
  boxes: Box[];
  events: Pick<ShipmentEvent, 'type'>[];
  proofs: Pick<Proof, 'kind' | 'status'>[];
}

/** An office proof completes a dispatched stop, whose route gives the work its driver and its date. */
export function canRecordOfficeProof({
  state,
  events,
  proofs,
}: ShipmentHistory): boolean {
  return (
    state !== 'canceled' &&
    state !== 'delivered' &&
    wasEverDispatched(events) &&
    !proofs.some(isAppliedSuccess)
  );
}

export function canCreateDelivery({
  type,
  state,
  boxes,
  events,
}: ShipmentHistory): boolean {
  // A pickup that was voided and collected again is received again.
  const eventTypes = events.map(event => event.type);
  return (
    type === 'pickup' &&
    state === 'received' &&
    countBoxesInState(boxes, 'in_warehouse') > 0 &&
    eventTypes.lastIndexOf('delivery_created') <=
      eventTypes.lastIndexOf('received')
  );
}

/** A pickup cannot be collected again while one of its `deliveries` holds its boxes. */
export function assertDeliveriesAreCanceled(
  deliveries: Pick<Shipment, 'id' | 'trackingCode' | 'state'>[],
): void {
  const delivery = deliveries.find(({state}) => state !== 'canceled');
  if (delivery) {
    throw new DomainError(
      'pickup_has_delivery',
      `Delivery ${delivery.id} holds the boxes of the pickup: state=${delivery.state}`,
      {shipmentId: delivery.id, trackingCode: delivery.trackingCode},
    );
  }
}

export function getDeliveryTrackingCode({
  trackingCode,
}: Pick<Shipment, 'trackingCode'>): string {
  return appendCodeSuffix(trackingCode, '-D');
}

export function assertProofAwaitsReview({id, status}: Proof): void {
  if (status !== 'pending_review') {
    throw new DomainError(
      'invalid_proof_status',
      `Proof ${id} is not pending review: status=${status}`,
    );
  }
}

/** A collection reopens its pickup, and a partial delivery opens a remainder. Neither can go on without its recipient. */
export function isBlockedByErasure(
  {kind, undeliveredBoxes}: Pick<Proof, 'kind' | 'undeliveredBoxes'>,
  {recipientErasedAt}: Pick<Shipment, 'recipientErasedAt'>,
): boolean {
  return (
    Boolean(recipientErasedAt) &&
    (kind === 'picked' || undeliveredBoxes.length > 0)
  );
}

export function assertIsNotBlockedByErasure(
  proof: Proof,
  shipment: Shipment,
): void {
  if (isBlockedByErasure(proof, shipment)) {
    throw new DomainError(
      'recipient_erased',
      `Accepting proof ${proof.id} would leave open work: recipientErasedAt=${shipment.recipientErasedAt}`,
    );
  }
}

export function assertProofCanBeVoided(proof: Proof): void {
  const isUndoRequested =
    proof.status === 'applied' && proof.undoStatus === 'requested';
  if (!isAppliedSuccess(proof) && !isUndoRequested) {
    throw new DomainError(
      'invalid_proof_status',
      `Cannot void proof ${proof.id}: kind=${proof.kind}, status=${proof.status}`,
    );
  }
}
