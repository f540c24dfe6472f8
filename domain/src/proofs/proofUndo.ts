import type {RouteSummary, Stop} from '../routes/route.ts';
import {moveBox, moveBoxToVehicle} from '../shipments/boxCustody.ts';
import type {Box, BoxHolder, ShipmentWithBoxes} from '../shipments/shipment.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';
import type {Proof} from './proof.ts';

/** Reopening the stop would overrule these decisions of the office and the warehouse. */
const DECISION_EVENT_TYPES: ShipmentEvent['type'][] = [
  // The stop had been transferred, canceled or rescheduled when its proof arrived.
  'late_proof',
  'proof_accepted',
  'pickup_corrected',
  'rescheduled',
  'held_for_client',
  'box_received',
  'routed',
  'recipient_erased',
];

export interface UndoSituation {
  route: Pick<RouteSummary, 'state'>;
  stop: Pick<Stop, 'state' | 'shipment'>;
  /** The history of the stop's shipment. */
  events: Pick<ShipmentEvent, 'type' | 'at'>[];
  isSettled: boolean;
  /** The proof has a remainder that can no longer be merged into its shipment. */
  hasHandledRemainder: boolean;
}

/** Returns true for a proof that is neither voided nor rejected. */
export function isProofActive({status}: Pick<Proof, 'status'>): boolean {
  return status === 'applied' || status === 'pending_review';
}

export function isUndoInReview(
  proof: Pick<Proof, 'status' | 'undoStatus'>,
): boolean {
  return proof.undoStatus === 'requested' && isProofActive(proof);
}

/** Returns true when nothing has happened since the applied `proof` that reopening its stop would overrule. */
export function canReopenStop(
  proof: Proof,
  {route, stop, events, isSettled, hasHandledRemainder}: UndoSituation,
): boolean {
  const hasLaterDecision = events.some(
    ({type, at}) =>
      DECISION_EVENT_TYPES.includes(type) &&
      Date.parse(at) >= Date.parse(proof.uploadedAt),
  );
  // Each kind of proof is named after the state that it gives its shipment.
  const isCurrentOutcome =
    stop.shipment.state === proof.kind &&
    (stop.state === 'done' || stop.state === 'failed');
  return (
    route.state !== 'closed' &&
    isCurrentOutcome &&
    !isSettled &&
    !hasHandledRemainder &&
    !hasLaterDecision
  );
}

/** Returns true when a manager must decide on the driver's undo of `proof`, which is active. */
export function needsUndoReview(
  proof: Proof,
  situation: UndoSituation,
): boolean {
  if (situation.route.state === 'closed' || proof.collection) {
    return true;
  }
  return proof.status === 'applied' && !canReopenStop(proof, situation);
}

/** Returns the boxes as they were before the visit. The codes that a pickup bound may belong to another stop. */
export function getBoxesAfterUndo(
  {type, boxes}: ShipmentWithBoxes,
  holder: BoxHolder,
): Box[] {
  return boxes.map(box => {
    if (type === 'delivery') {
      return moveBoxToVehicle(box, holder);
    }
    return box.receivedAt === null
      ? {...moveBox(box, 'expected'), boundCode: null}
      : box;
  });
}
