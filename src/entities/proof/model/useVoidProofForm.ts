import {
  proofEndpoints,
  voidProofSchema,
  type Proof,
  type ProofVoid,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

export function useVoidProofForm(
  {id, collection}: Proof,
  onVoided: () => void,
): ApiForm<ProofVoid> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: voidProofSchema.refine(
      ({refundedBy}) => !collection || refundedBy !== undefined,
      {path: ['refundedBy']},
    ),
    defaultValues: {reason: ''},
    endpoint: proofEndpoints.void,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      showToast(t('voidProof.done'));
      onVoided();
    },
  });
}
