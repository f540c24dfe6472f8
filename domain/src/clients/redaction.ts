import type {Handover} from '../inventory/handover.ts';
import type {Proof} from '../proofs/proof.ts';
import {SHIPMENT_STATES} from '../shipments/shipment.ts';
import type {ShipmentDetail} from '../shipments/shipmentEndpoints.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';

// What a client reads of its own shipments. A shipment can have belonged to another client, whom its snapshots
// and its `edited` events then name.

const CLIENT_EVENT_TYPES: ShipmentEvent['type'][] = [
  ...SHIPMENT_STATES,
  'not_attempted',
  'rescheduled',
  'restored',
  'held',
  'held_for_client',
  'hold_released',
  'handed_over',
  'remainder_created',
];

/** A voided or rejected proof can show another recipient's door. */
export function isProofVisibleToClient({status}: Proof): boolean {
  return status === 'applied';
}

export function redactProof(proof: Proof, clientName: string): Proof {
  const {kind, reason, reviewReason, pickedBoxes, snapshot, collection} = proof;
  return {
    ...proof,
    snapshot: {...snapshot, clientName},
    // One note serves every parcel of a visit.
    note: null,
    // On another kind of proof, it is a manager's remark.
    reason: kind === 'failed' ? reason : null,
    // Only a pickup that went through Review can hold the label of another shipment.
    pickedBoxes:
      pickedBoxes && reviewReason
        ? pickedBoxes.map(box => ({...box, code: null}))
        : pickedBoxes,
    // The office may have corrected what the driver typed.
    payment: collection && {
      method: collection.method,
      amount: collection.amount,
    },
    reviewReason: null,
    flags: [],
  };
}

export function redactShipment(shipment: ShipmentDetail): ShipmentDetail {
  const {events, proofs, remainders, clientId, clientName} = shipment;
  return {
    ...shipment,
    // The visit can have been for another client.
    pinVisit: null,
    events: events.filter(({type}) => CLIENT_EVENT_TYPES.includes(type)),
    proofs: proofs
      .filter(isProofVisibleToClient)
      .map(proof => redactProof(proof, clientName)),
    remainders: remainders.filter(remainder => remainder.clientId === clientId),
  };
}

/** One signature at the counter can cover several clients' parcels. Only those of `shipmentIds` remain. */
export function redactHandover(
  handover: Handover,
  shipmentIds: string[],
  clientName: string,
): Handover {
  return {
    ...handover,
    items: handover.items
      .filter(item => !item.isVoided && shipmentIds.includes(item.shipmentId))
      .map(item => ({...item, clientName})),
  };
}
