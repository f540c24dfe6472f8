import type {ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {findConflictingProof, findItemProof} from '../model/reviewItems';
import {useProofDecision} from '../model/useProofDecision';

interface ProofDecisionSheetProps extends SheetProps {
  item: ReviewItem;
  decision: 'accept' | 'reject';
  onDecided: () => void;
}

export function ProofDecisionSheet({
  item,
  decision,
  isOpen,
  onClose,
  onDecided,
}: ProofDecisionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {sendDecision, isSending} = useProofDecision(item.id, decision, () => {
    onClose();
    onDecided();
  });
  const replacedProof = decision === 'accept' && findConflictingProof(item);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`review.${decision}.title`)}
      message={
        replacedProof
          ? t('review.accept.replacementMessage', {
              authorName: replacedProof.authorName,
            })
          : t(`review.${decision}.message`, {
              authorName: findItemProof(item)?.authorName,
            })
      }
      confirmButton={{
        variant: decision === 'accept' ? 'primary' : 'danger',
        label: t(`review.action.${decision}`),
        isBusy: isSending,
        onPress: sendDecision,
      }}
    />
  );
}
