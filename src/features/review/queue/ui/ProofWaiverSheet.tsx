import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useProofWaiver} from '../model/useProofWaiver';

interface ProofWaiverSheetProps extends SheetProps {
  shipmentId: string;
  onWaived: () => void;
}

export function ProofWaiverSheet({
  shipmentId,
  isOpen,
  onClose,
  onWaived,
}: ProofWaiverSheetProps): ReactElement {
  const {t} = useTranslation();
  const {waiveProof, isWaiving} = useProofWaiver(shipmentId, () => {
    onClose();
    onWaived();
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('review.waiver.title')}
      message={t('review.waiver.message')}
      confirmButton={{
        variant: 'danger',
        label: t('review.action.waiveProof'),
        isBusy: isWaiving,
        onPress: waiveProof,
      }}
    />
  );
}
