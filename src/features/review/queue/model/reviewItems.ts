import {
  isAppliedSuccess,
  type Proof,
  type ReviewItem,
  type ReviewReason,
} from '@tramo/domain';
import type {Appearance} from '@/shared/ui/Badge';

type ReviewCause =
  ReviewReason | Exclude<ReviewItem['type'], 'proof_pending_review'>;

export const REVIEW_TYPE_APPEARANCE: Record<ReviewItem['type'], Appearance> = {
  proof_pending_review: {tone: 'brand', icon: 'file-search-outline'},
  box_count_mismatch: {tone: 'violet', icon: 'plus-minus-variant'},
  box_left_behind: {tone: 'orange', icon: 'package-variant-closed-remove'},
  max_attempts: {tone: 'orange', icon: 'repeat-off'},
  return_not_scanned: {tone: 'warning', icon: 'keyboard-return'},
  pickup_not_scanned: {tone: 'warning', icon: 'package-up'},
};

/** Returns the proof that the item is about; an item about a shipment has none. */
export function findItemProof({id, proofs}: ReviewItem): Proof | undefined {
  return proofs.find(proof => proof.id === id);
}

export function getReviewCause(item: ReviewItem): ReviewCause {
  return item.type === 'proof_pending_review'
    ? (findItemProof(item)?.reviewReason ?? 'requested')
    : item.type;
}

/** Returns the applied proof that accepting the item's proof would void. */
export function findConflictingProof(item: ReviewItem): Proof | undefined {
  return item.type === 'proof_pending_review' &&
    findItemProof(item)?.kind !== 'failed'
    ? item.proofs.find(isAppliedSuccess)
    : undefined;
}
