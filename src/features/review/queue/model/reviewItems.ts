import {
  isAppliedSuccess,
  type Proof,
  type ProofFlag,
  type ReviewItem,
  type ReviewReason,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {Appearance} from '@/shared/ui/Badge';

type ReviewCause =
  | ReviewReason
  | ProofFlag
  | Exclude<
      ReviewItem['type'],
      'proof_pending_review' | 'proof_flagged' | 'payment_flagged'
    >;

export const REVIEW_TYPE_APPEARANCE: Record<ReviewItem['type'], Appearance> = {
  proof_pending_review: {tone: 'brand', icon: 'file-search-outline'},
  undo_requested: {tone: 'orange', icon: 'undo'},
  box_count_mismatch: {tone: 'violet', icon: 'plus-minus-variant'},
  proof_flagged: {tone: 'warning', icon: 'map-marker-alert-outline'},
  payment_flagged: {tone: 'violet', icon: 'cash-remove'},
  counter_payment_flagged: {tone: 'violet', icon: 'cash-remove'},
  pickup_without_proof: {tone: 'violet', icon: 'file-question-outline'},
  box_left_behind: {tone: 'orange', icon: 'package-variant-closed-remove'},
  held: {tone: 'warning', icon: 'pause-circle-outline'},
  max_attempts: {tone: 'orange', icon: 'repeat-off'},
  return_not_scanned: {tone: 'warning', icon: 'keyboard-return'},
  pickup_not_scanned: {tone: 'warning', icon: 'package-up'},
};

/** Returns the proof that the item is about; an item about a shipment has none. */
export function findItemProof({id, proofs}: ReviewItem): Proof | undefined {
  return proofs.find(proof => proof.id === id);
}

function listReviewCauses(item: ReviewItem): ReviewCause[] {
  switch (item.type) {
    case 'proof_pending_review':
      return [findItemProof(item)?.reviewReason ?? 'requested'];
    case 'proof_flagged':
    case 'payment_flagged':
      return findItemProof(item)?.flags ?? [];
    default:
      return [item.type];
  }
}

export function describeReviewCause(t: TFunction, item: ReviewItem): string {
  return listReviewCauses(item)
    .map(cause =>
      t(`review.cause.${cause}`, {reason: item.shipment.lastFailureReason}),
    )
    .join(' ');
}

/** Returns the applied proof that accepting the item's proof would void. */
export function findConflictingProof(item: ReviewItem): Proof | undefined {
  return item.type === 'proof_pending_review' &&
    findItemProof(item)?.kind !== 'failed'
    ? item.proofs.find(isAppliedSuccess)
    : undefined;
}
