import {findPaymentFlag} from '../billing/cash/payment.ts';
import {getCoordinates} from '../common/geography.ts';
import {DomainError} from '../errors/DomainError.ts';
import {isHandedOver} from '../inventory/handoverRules.ts';
import type {Stop} from '../routes/route.ts';
import {
  assertHasDeliveredBox,
  assertProofNamesOwnBoxes,
  getDeliveryDetails,
  hasDeliveredBox,
  type DeliveryDetails,
} from './deliveredBoxes.ts';
import {createForeignLabelError, type ForeignLabel} from './foreignLabels.ts';
import {identifyAnonymousBoxes} from './pickedBoxes.ts';
import {
  clampProofTime,
  getSuccessKind,
  type NewProof,
  type Proof,
  type ReviewReason,
} from './proof.ts';
import {listProofFlags} from './proofFlags.ts';
import {getProofPayment, type ProofPayment} from './proofPayment.ts';
import {checkProofDistance, findRuleViolation} from './proofRules.ts';
import {
  getShownVersion,
  getStopVersion,
  type SentStopVersion,
} from './stopVersions.ts';

/** What happened to a stop's shipment between its dispatch and the proof's upload. */
export interface ProofConflicts {
  hasAppliedSuccess: boolean;
  /** Leaves out the boxes that the proof lists as undelivered. */
  hasReceiptAfterDispatch: boolean;
}

interface ProofUpload extends ProofConflicts {
  /** The stop as its driver was sent it, oldest first. */
  sentVersions: SentStopVersion[];
  /** The first of the proof's scanned codes that is another shipment's label. */
  foreignLabel?: ForeignLabel;
  uploadedAt: Date;
  companyCurrency: string;
}

/** The fields of a stored proof that the server decides. */
type ProofOutcome = Pick<
  Proof,
  | 'status'
  | 'reviewReason'
  | 'flags'
  | 'snapshot'
  | 'occurredAt'
  | 'distanceM'
  | 'distanceLimitM'
  | 'overridden'
  | 'pickedBoxes'
  | 'expectedBoxCount'
  | 'undoStatus'
> &
  DeliveryDetails &
  ProofPayment;

function assertKindMatchesShipment({kind}: NewProof, {shipment}: Stop): void {
  if (kind !== 'failed' && kind !== getSuccessKind(shipment.type)) {
    throw new DomainError(
      'proof_kind_mismatch',
      `Shipment ${shipment.id} of type=${shipment.type} takes no proof of kind=${kind}`,
    );
  }
}

function findConflict(
  {kind, undeliveredBoxes}: NewProof,
  {shipment}: Stop,
  {hasAppliedSuccess, hasReceiptAfterDispatch}: ProofConflicts,
): ReviewReason | null {
  if (kind === 'failed') {
    return null;
  }
  if (hasAppliedSuccess) {
    return 'already_completed';
  }
  if (kind === 'delivered' && isHandedOver(shipment, [])) {
    return 'handed_over';
  }
  if (shipment.state === 'canceled') {
    return 'shipment_canceled';
  }
  if (
    kind === 'delivered' &&
    !hasDeliveredBox(shipment.boxes, {undeliveredBoxes})
  ) {
    return 'boxes_changed';
  }
  return kind === 'delivered' && hasReceiptAfterDispatch
    ? 'box_scanned_back'
    : null;
}

/** A phone that sends `stopVersion` omits a `boxId` only for a box that its driver marked as extra. */
function identifyPickedBoxes(proof: NewProof, {shipment}: Stop): NewProof {
  return proof.pickedBoxes && !proof.stopVersion
    ? {
        ...proof,
        pickedBoxes: identifyAnonymousBoxes(shipment.boxes, proof.pickedBoxes),
      }
    : proof;
}

/** Only a manager can void a paid proof. */
function getInitialStatus(
  {isUndone}: NewProof,
  {payment}: ProofPayment,
  reviewReason: ReviewReason | null,
): Pick<Proof, 'status' | 'reviewReason' | 'undoStatus'> {
  if (isUndone && !payment) {
    return {status: 'voided', reviewReason: null, undoStatus: 'undone'};
  }
  const status = reviewReason ? 'pending_review' : 'applied';
  return {status, reviewReason, undoStatus: null};
}

/**
 * Decides whether a driver's proof is applied or awaits review. Throws for one that breaks a rule
 * without `requestReview` or `isUndone`. The state of the stop refuses nothing, because a proof can arrive days late.
 */
export function decideProofOutcome(
  newProof: NewProof,
  stop: Stop,
  upload: ProofUpload,
): ProofOutcome {
  const proof = identifyPickedBoxes(newProof, stop);
  assertKindMatchesShipment(proof, stop);
  if (!stop.dispatchedAt) {
    throw new DomainError('stop_not_open', `Stop ${stop.id} is not dispatched`);
  }
  const {snapshot, proofRules: rules} = getShownVersion(
    proof,
    upload.sentVersions,
    getStopVersion(stop),
  );
  if (proof.kind === 'delivered') {
    assertProofNamesOwnBoxes(snapshot.boxes, proof);
    assertHasDeliveredBox(snapshot.boxes, proof);
  }
  const mustMeetRules = !proof.requestReview && !proof.isUndone;
  const violation = findRuleViolation(proof, rules);
  if (violation && mustMeetRules) {
    // The refusal names the current rule, which is what a new proof must meet.
    const {code, message, details} =
      findRuleViolation(proof, stop.proofRules) ?? violation;
    throw new DomainError(code, message, details);
  }
  if (upload.foreignLabel && mustMeetRules) {
    throw createForeignLabelError(upload.foreignLabel);
  }

  const reviewReason =
    findConflict(proof, stop, upload) ??
    violation?.code ??
    (upload.foreignLabel && 'foreign_label') ??
    (proof.requestReview ? 'requested' : null);
  const {distanceM, exceedsLimit} = checkProofDistance(
    getCoordinates(proof),
    rules,
  );
  const isPicked = proof.kind === 'picked';
  const proofPayment = getProofPayment(
    proof,
    stop.shipment,
    upload.companyCurrency,
  );
  const paymentFlag = findPaymentFlag(
    proofPayment.payment,
    proofPayment.amountDue,
  );
  const locationFlags = listProofFlags(
    proof,
    snapshot,
    stop.shipment,
    rules.distanceLimitM,
  );
  return {
    ...getInitialStatus(proof, proofPayment, reviewReason),
    ...proofPayment,
    ...getDeliveryDetails(proof),
    flags: paymentFlag ? [paymentFlag, ...locationFlags] : locationFlags,
    snapshot,
    occurredAt: clampProofTime(proof.at, stop.dispatchedAt, upload.uploadedAt),
    distanceM,
    distanceLimitM: rules.distanceLimitM,
    overridden: proof.overridden && exceedsLimit,
    pickedBoxes: isPicked ? (proof.pickedBoxes ?? null) : null,
    expectedBoxCount: isPicked ? stop.shipment.boxCount : null,
  };
}
