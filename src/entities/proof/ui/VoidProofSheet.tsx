import {proofEndpoints, voidProofSchema, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';

interface VoidProofSheetProps extends SheetProps {
  proof: Proof;
  onVoided?: () => void;
}

export function VoidProofSheet({
  proof: {id, kind},
  isOpen,
  onClose,
  onVoided,
}: VoidProofSheetProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {control, isSaving, submitForm} = useApiForm({
    schema: voidProofSchema,
    defaultValues: {reason: ''},
    endpoint: proofEndpoints.void,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      onClose();
      showToast(t('voidProof.done'));
      onVoided?.();
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('voidProof.title')}
      message={t(
        kind === 'picked'
          ? 'voidProof.pickupMessage'
          : 'voidProof.deliveryMessage',
      )}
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
    </ConfirmSheet>
  );
}
