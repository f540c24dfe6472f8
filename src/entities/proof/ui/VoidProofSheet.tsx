import {isUndoInReview, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefundChoice} from '@/entities/cash/ui/RefundChoice';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useVoidProofForm} from '../model/useVoidProofForm';

interface VoidProofSheetProps extends SheetProps {
  proof: Proof;
  onVoided?: () => void;
}

export function VoidProofSheet({
  proof,
  isOpen,
  onClose,
  onVoided,
}: VoidProofSheetProps): ReactElement {
  const {t} = useTranslation();
  const {kind, collection} = proof;
  const messageKey = collection && isUndoInReview(proof) ? 'paidUndo' : kind;
  const {control, isSaving, submitForm} = useVoidProofForm(proof, () => {
    onClose();
    onVoided?.();
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('voidProof.title')}
      message={t(`voidProof.message.${messageKey}`)}
      confirmButton={{
        variant: 'danger',
        label: t('voidProof.action'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormTextField
        control={control}
        name="reason"
        label={t('voidProof.reason')}
      />
      {collection && (
        <FormField control={control} name="refundedBy">
          {field => (
            <RefundChoice
              {...field}
              collections={[collection]}
              refunders={['driver', 'office']}
            />
          )}
        </FormField>
      )}
    </ConfirmSheet>
  );
}
