import {getCoordinates} from '../common/geography.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Stop} from '../routes/route.ts';
import {
  getSuccessKind,
  type NewProof,
  type Proof,
  type ReviewReason,
} from './proof.ts';
import {
  checkProofDistance,
  findMissingProofFields,
  type ProofRules,
} from './proofRules.ts';

/** What happened to a stop's shipment between its dispatch and the proof's upload. */
export interface ProofConflicts {
  hasAppliedSuccess: boolean;
  hasReceiptAfterDispatch: boolean;
}

/** The fields of a stored proof that the server decides. */
type ProofOutcome = Pick<
  Proof,
  | 'status'
  | 'reviewReason'
  | 'distanceM'
  | 'distanceLimitM'
  | 'overridden'
  | 'pickedBoxes'
  | 'expectedBoxCount'
>;

interface RuleViolation {
  code: 'proof_incomplete' | 'distance_exceeded';
  message: string;
  details: Record<string, unknown>;
}

function findRuleViolation(
  proof: NewProof,
  rules: ProofRules,
): RuleViolation | null {
  const fields = findMissingProofFields(proof, rules);
  if (fields.length > 0) {
    return {
      code: 'proof_incomplete',
      message: `Proof ${proof.id} lacks fields=[${fields.join(', ')}]`,
      details: {fields},
    };
  }
  const {distanceMode, distanceLimitM} = rules;
  const {distanceM, exceedsLimit} = checkProofDistance(
    getCoordinates(proof),
    rules,
  );
  const isConfirmed = distanceMode === 'warn' && proof.overridden;
  if (proof.kind !== 'failed' && exceedsLimit && !isConfirmed) {
    return {
      code: 'distance_exceeded',
      message: `Proof ${proof.id} has distanceM=${distanceM}, distanceLimitM=${distanceLimitM}, distanceMode=${distanceMode}`,
      details: {distanceM, distanceLimitM, distanceMode},
    };
  }
  return null;
}

/** The rules copied at dispatch stay valid, since the phone may have been offline when they changed. */
function selectProofRules(proof: NewProof, stop: Stop): ProofRules {
  const {proofRules, dispatchedProofRules} = stop;
  if (!dispatchedProofRules) {
    throw new DomainError('stop_not_open', `Stop ${stop.id} is not dispatched`);
  }
  return (
    [proofRules, dispatchedProofRules].find(
      rules => !findRuleViolation(proof, rules),
    ) ?? proofRules
  );
}

function assertKindMatchesShipment({kind}: NewProof, {shipment}: Stop): void {
  if (kind !== 'failed' && kind !== getSuccessKind(shipment.type)) {
    throw new DomainError(
      'proof_kind_mismatch',
      `Shipment ${shipment.id} of type=${shipment.type} takes no proof of kind=${kind}`,
    );
  }
}

function findConflict(
  {kind}: NewProof,
  {shipment}: Stop,
  {hasAppliedSuccess, hasReceiptAfterDispatch}: ProofConflicts,
): ReviewReason | null {
  if (kind === 'failed') {
    return null;
  }
  if (hasAppliedSuccess) {
    return 'already_completed';
  }
  if (shipment.state === 'canceled') {
    return 'shipment_canceled';
  }
  return kind === 'delivered' && hasReceiptAfterDispatch
    ? 'box_scanned_back'
    : null;
}

/**
 * Decides whether a driver's proof is applied or awaits review. Throws for one that breaks a rule
 * without `requestReview`. The state of the stop refuses nothing, because a proof can arrive days late.
 */
export function decideProofOutcome(
  proof: NewProof,
  stop: Stop,
  conflicts: ProofConflicts,
): ProofOutcome {
  assertKindMatchesShipment(proof, stop);
  const rules = selectProofRules(proof, stop);
  const violation = findRuleViolation(proof, rules);
  if (violation && !proof.requestReview) {
    throw new DomainError(violation.code, violation.message, violation.details);
  }

  const reviewReason =
    findConflict(proof, stop, conflicts) ??
    violation?.code ??
    (proof.requestReview ? 'requested' : null);
  const {distanceM, exceedsLimit} = checkProofDistance(
    getCoordinates(proof),
    rules,
  );
  const isPicked = proof.kind === 'picked';
  return {
    status: reviewReason ? 'pending_review' : 'applied',
    reviewReason,
    distanceM,
    distanceLimitM: rules.distanceLimitM,
    overridden: proof.overridden && exceedsLimit,
    pickedBoxes: isPicked ? (proof.pickedBoxes ?? null) : null,
    expectedBoxCount: isPicked ? stop.shipment.boxCount : null,
  };
}
