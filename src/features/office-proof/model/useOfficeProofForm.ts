import {
  officeProofSchema,
  proofEndpoints,
  type OfficeProof,
  type Shipment,
} from '@tramo/domain';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';

interface OfficeProofForm {
  control: Control<OfficeProof>;
  isDirty: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

export function useOfficeProofForm({
  id,
  recipientName,
}: Shipment): OfficeProofForm {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {control, formState, handleSubmit} = useSchemaForm(officeProofSchema, {
    receiverName: recipientName,
    reason: '',
  });
  const mutation = useApiMutation(proofEndpoints.createOfficeProof, {
    onSuccess() {
      showToast(t('officeProof.done'));
      navigation.goBack();
    },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: mutation.isPending,
    submitForm: () =>
      void handleSubmit(body => mutation.mutate({params: {id}, body}))(),
  };
}
