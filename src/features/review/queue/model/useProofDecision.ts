import {proofEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useProofDecision(
  proofId: string,
  decision: 'accept' | 'reject',
  onDecided: () => void,
): {sendDecision: () => void; isSending: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(proofEndpoints[decision], {
    onSuccess() {
      showToast(t(`review.${decision}.done`));
      onDecided();
    },
  });
  return {
    sendDecision: () => mutate({params: {id: proofId}}),
    isSending: isPending,
  };
}
