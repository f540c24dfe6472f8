import {DomainError} from '../errors/DomainError.ts';
import type {Shipment, ShipmentState, ShipmentType} from './shipment.ts';

/**
 * The states that can follow each state; the first is the usual one. The successful state is
 * reachable from most others, because a proof saved offline can arrive at any later time.
 * A driver's undo leads back to `out`, and a new remainder goes from `manifested` to `returned`.
 */
const NEXT_STATES: Record<
  ShipmentType,
  Partial<Record<ShipmentState, ShipmentState[]>>
> = {
  delivery: {
    manifested: ['received', 'returned', 'delivered', 'canceled'],
    received: ['routed', 'manifested', 'delivered', 'canceled'],
    routed: ['loaded', 'received', 'delivered', 'canceled'],
    loaded: ['out', 'routed', 'received', 'delivered', 'canceled'],
    out: ['delivered', 'failed', 'returned', 'canceled'],
    failed: ['returned', 'out', 'delivered', 'canceled'],
    returned: ['received', 'delivered', 'canceled'],
    delivered: ['returned', 'received', 'out'],
    canceled: ['manifested', 'received', 'returned', 'delivered'],
  },
  pickup: {
    manifested: ['routed', 'picked', 'received', 'canceled'],
    routed: ['out', 'manifested', 'picked', 'received', 'canceled'],
    out: ['picked', 'failed', 'manifested', 'received', 'canceled'],
    failed: ['manifested', 'out', 'picked', 'received', 'canceled'],
    picked: ['received', 'manifested', 'out', 'canceled'],
    received: ['manifested'],
    canceled: ['manifested', 'received', 'picked'],
  },
};

export type ShipmentStatus = Pick<
  Shipment,
  'id' | 'trackingCode' | 'type' | 'state' | 'recipientErasedAt'
>;

/** The opposite of the column `is_open`. */
function isShipmentFinished({
  type,
  state,
}: Pick<Shipment, 'type' | 'state'>): boolean {
  return (
    state === 'canceled' ||
    state === (type === 'pickup' ? 'received' : 'delivered')
  );
}

/** The server also refuses a shipment that awaits review. */
export function canEraseRecipient(shipment: ShipmentStatus): boolean {
  return isShipmentFinished(shipment) && !shipment.recipientErasedAt;
}

export function canTransitionShipment(
  {type, state}: Pick<Shipment, 'type' | 'state'>,
  nextState: ShipmentState,
): boolean {
  return NEXT_STATES[type][state]?.includes(nextState) ?? false;
}

/** The message starts with `cause`, and ends with the shipment's id, type and state. */
export function createShipmentStateError(
  {id, trackingCode, type, state}: ShipmentStatus,
  cause: string,
): DomainError {
  return new DomainError(
    'invalid_shipment_state',
    `${cause}: shipmentId=${id}, type=${type}, state=${state}`,
    {trackingCode, state},
  );
}

export function assertShipmentTransition(
  shipment: ShipmentStatus,
  nextState: ShipmentState,
): void {
  const {id, type, recipientErasedAt} = shipment;
  if (!canTransitionShipment(shipment, nextState)) {
    throw createShipmentStateError(shipment, `Cannot become ${nextState}`);
  }
  if (recipientErasedAt && !isShipmentFinished({type, state: nextState})) {
    throw new DomainError(
      'recipient_erased',
      `Cannot reopen ${type} ${id}: recipientErasedAt=${recipientErasedAt}`,
    );
  }
}
