import {routePlanEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {
  useDoubtfulPinCount,
  useRouteToast,
} from '@/entities/location/model/doubtfulPinHooks';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';

interface PlanAcceptance {
  acceptPlan: () => void;
  isAccepting: boolean;
  isStale: boolean;
}

export function usePlanAcceptance(id: string): PlanAcceptance {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showRouteToast = useRouteToast();
  const doubtfulPinCount = useDoubtfulPinCount({planId: id});
  const {mutate, isPending, error} = useApiMutation(routePlanEndpoints.accept, {
    onSuccess({routes}) {
      showRouteToast(
        t('proposal.created', {count: routes.length}),
        doubtfulPinCount,
      );
      if (navigation.isFocused()) {
        navigation.popTo('Main', {screen: 'Routes', params: {routeFilter: {}}});
      }
    },
    onError(refusal) {
      if (!hasErrorCode(refusal, 'route_plan_stale')) {
        showToast(translateError(t, refusal), 'danger');
      }
    },
  });

  return {
    acceptPlan: () => mutate({params: {id}}),
    isAccepting: isPending,
    isStale: hasErrorCode(error, 'route_plan_stale'),
  };
}
