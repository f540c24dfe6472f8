import {useAction} from '@/shared/api/mutationHooks';
import {
  clearRefusal,
  type QueueItem,
  type Refusal,
} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';

const REVIEWABLE_CODES: Refusal['code'][] = [
  'distance_exceeded',
  'proof_incomplete',
  'label_of_other_stop',
  'label_of_other_shipment',
];

interface RefusalRecovery {
  /** A manager can accept a proof that breaks a rule or lacks a file. Any other refusal needs a change at the office. */
  recoveryAction: 'review' | 'retry';
  resendProof: () => void;
  isResending: boolean;
}

export function useRefusalRecovery(
  item: QueueItem,
  {code, unusableMedia}: Refusal,
): RefusalRecovery {
  const {proofQueue} = useServices().offline;
  const isReviewable =
    unusableMedia !== null || REVIEWABLE_CODES.includes(code);

  const resendAction = useAction(() =>
    proofQueue.replaceItem(
      item.type === 'proof' && isReviewable
        ? {...clearRefusal(item), fields: {...item.fields, requestReview: true}}
        : clearRefusal(item),
    ),
  );

  return {
    recoveryAction: isReviewable ? 'review' : 'retry',
    resendProof: resendAction.mutate,
    isResending: resendAction.isPending,
  };
}
