import {routeEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useToast} from '@/shared/services/storeHooks';

export interface RouteDispatch {
  dispatchRoute: () => void;
  isDispatching: boolean;
}

export function useRouteDispatch(
  routeId: string,
  onDispatched?: () => void,
): RouteDispatch {
  const {t} = useTranslation();
  const showToast = useToast();
  const mutation = useApiMutation(routeEndpoints.dispatch, {
    onSuccess({driverName}) {
      showToast(t('route.dispatched', {driverName}));
      onDispatched?.();
    },
  });
  return {
    dispatchRoute: () => mutation.mutate({params: {id: routeId}}),
    isDispatching: mutation.isPending,
  };
}
