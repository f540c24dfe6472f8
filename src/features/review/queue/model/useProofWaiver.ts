import {reviewEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useProofWaiver(
  shipmentId: string,
  onWaived: () => void,
): {waiveProof: () => void; isWaiving: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(reviewEndpoints.waiveProof, {
    onSuccess() {
      showToast(t('review.waiver.done'));
      onWaived();
    },
  });
  return {
    waiveProof: () => mutate({params: {id: shipmentId}}),
    isWaiving: isPending,
  };
}
