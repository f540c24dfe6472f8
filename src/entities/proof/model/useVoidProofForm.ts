import {proofEndpoints, voidProofSchema} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

export function useVoidProofForm(
  proofId: string,
  onVoided: () => void,
): ApiForm<{reason: string}> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: voidProofSchema,
    defaultValues: {reason: ''},
    endpoint: proofEndpoints.void,
    buildRequest: body => ({params: {id: proofId}, body}),
    onSuccess() {
      showToast(t('voidProof.done'));
      onVoided();
    },
  });
}
