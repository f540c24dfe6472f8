import {
  getAmountDue,
  getElement,
  hasDeliveredBox,
  isBoxDelivered,
  type Box,
  type Stop,
} from '@tramo/domain';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import type {ProofFields} from '@/shared/offline/queuedProof';
import {parseStopPayment} from './draftPayments';

export type BoxStatus =
  'checked' | 'scanned' | 'unreadable' | 'awaiting_scan' | 'undelivered';

type EnteredFields = Pick<
  ProofFields,
  | 'kind'
  | 'receiverName'
  | 'isLeftAtDoor'
  | 'reason'
  | 'note'
  | 'pickedBoxes'
  | 'undeliveredBoxes'
  | 'scannedBoxIds'
  | 'unreadableBoxIds'
  | 'payment'
>;

/** A box of a delivery starts checked, unless its stop requires a scan. */
export function getBoxStatus(
  draft: ProofDraft,
  stop: Stop,
  box: Box,
): BoxStatus {
  if (!isBoxDelivered(box, draft)) {
    return 'undelivered';
  }
  if (draft.scannedBoxIds.includes(box.id)) {
    return 'scanned';
  }
  if (draft.unreadableBoxIds.includes(box.id)) {
    return 'unreadable';
  }
  return stop.proofRules.requireScan ? 'awaiting_scan' : 'checked';
}

export function isBoxChecked(status: BoxStatus): boolean {
  return status !== 'undelivered' && status !== 'awaiting_scan';
}

/** Returns the stops that the draft completes. A delivery whose boxes are all unchecked is a failure. */
export function selectCompletedStops(draft: ProofDraft, stops: Stop[]): Stop[] {
  return stops.filter(
    stop =>
      draft.kind !== 'failed' && hasDeliveredBox(stop.shipment.boxes, draft),
  );
}

/** Nobody signs or pays for a parcel that is left at the door. */
export function canLeaveAtDoor(draft: ProofDraft, stops: Stop[]): boolean {
  return (
    draft.kind === 'delivered' &&
    selectCompletedStops(draft, stops).every(
      ({proofRules, shipment}) =>
        !proofRules.requireSignature && !getAmountDue(shipment),
    )
  );
}

/** A stop that is added or changed after the driver's choice can rule it out. */
export function isLeftAtDoor(draft: ProofDraft, stops: Stop[]): boolean {
  return draft.isLeftAtDoor && canLeaveAtDoor(draft, stops);
}

/**
 * Returns the proof fields of `stop`, which is one of the form's `stops`.
 * A draft keeps the fields of both outcomes, so that switching between them loses nothing.
 */
export function getEnteredFields(
  draft: ProofDraft,
  stop: Stop,
  stops: Stop[],
): EnteredFields {
  const {kind, reason} = draft;
  const {boxes} = stop.shipment;
  const note = draft.note.trim() || null;
  const receiverName = draft.receiverName.trim() || null;
  const {payment} = parseStopPayment(draft, stop);

  function listBoxIds(status: BoxStatus): string[] {
    return boxes
      .filter(box => getBoxStatus(draft, stop, box) === status)
      .map(box => box.id);
  }

  if (kind === 'failed') {
    return {kind, note, receiverName: null, reason};
  }
  if (kind === 'picked') {
    const pickedBoxes = draft.collectedBoxes
      .filter(box => box.stopId === stop.id)
      .map(({boxId, code}) => ({boxId, code}));
    return {kind, note, receiverName, reason: null, pickedBoxes, payment};
  }
  const undeliveredBoxes = draft.undeliveredBoxes.filter(({boxId}) =>
    boxes.some(box => box.id === boxId),
  );
  if (!hasDeliveredBox(boxes, draft)) {
    const firstReason = getElement(undeliveredBoxes, 0).reason;
    return {kind: 'failed', note, receiverName: null, reason: firstReason};
  }
  return {
    kind,
    note,
    receiverName,
    isLeftAtDoor: isLeftAtDoor(draft, stops),
    reason: null,
    undeliveredBoxes,
    scannedBoxIds: listBoxIds('scanned'),
    unreadableBoxIds: listBoxIds('unreadable'),
    payment,
  };
}
