import {proofEndpoints, voidProofSchema, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormTextField} from '@/shared/ui/formFields';

interface VoidProofSheetProps {
  proof: Proof;
  isOpen: boolean;
  onClose: () => void;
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
  const {control, handleSubmit} = useSchemaForm(voidProofSchema, {reason: ''});
  const mutation = useApiMutation(proofEndpoints.void, {
    onSuccess() {
      onClose();
      showToast(t('voidProof.done'));
      onVoided?.();
    },
  });
  const submitForm = handleSubmit(body =>
    mutation.mutate({params: {id}, body}),
  );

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
        isBusy: mutation.isPending,
        onPress: () => void submitForm(),
      }}>
      <FormTextField
        control={control}
        name="reason"
        label={t('voidProof.reason')}
      />
    </ConfirmSheet>
  );
}
