import {publicPageEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

interface LinkReplacement {
  replaceLink: () => void;
  isReplacing: boolean;
}

export function useLinkReplacement(
  shipmentId: string,
  onReplaced: () => void,
): LinkReplacement {
  const {t} = useTranslation();
  const showToast = useToast();
  const mutation = useApiMutation(publicPageEndpoints.replaceTrackingLink, {
    onSuccess() {
      onReplaced();
      showToast(t('trackingLink.replaced'));
    },
  });

  return {
    replaceLink: () => mutation.mutate({params: {id: shipmentId}}),
    isReplacing: mutation.isPending,
  };
}
