import {routeEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export function useRouteDispatch(
  routeId: string,
  onDispatched: () => void,
): {dispatchRoute: () => void; isDispatching: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending} = useApiMutation(routeEndpoints.dispatch, {
    onSuccess({driverName}) {
      showToast(t('route.dispatched', {driverName}));
      onDispatched();
    },
  });
  return {
    dispatchRoute: () => mutate({params: {id: routeId}, body: {}}),
    isDispatching: isPending,
  };
}
