import {routeEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useRouteClosing(
  routeId: string,
  onClosed: () => void,
): {closeRoute: (failPendingStops: boolean) => void; isClosing: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(routeEndpoints.close, {
    onSuccess() {
      onClosed();
      showToast(t('closeRoute.done'));
    },
  });
  return {
    closeRoute: failPendingStops =>
      mutate({params: {id: routeId}, body: {failPendingStops}}),
    isClosing: isPending,
  };
}
