import {
  getPendingStops,
  measureStopsLengthM,
  optimizeStopOrder,
  routeEndpoints,
  type Route,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {getQueryKey} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

interface StopOrdering {
  chooseStartStop: (stopId: string) => void;
  optimizeOrder: () => void;
  isSaving: boolean;
}

export function useStopOrdering(route: Route): StopOrdering {
  const {t} = useTranslation();
  const {queryClient} = useServices();
  const {formatDistance} = useFormatters();
  const showToast = useToast();
  const {homeDepot} = useCompany();
  const params = {id: route.id};
  const stops = getPendingStops(route);
  const mutation = useApiMutation(routeEndpoints.reorder, {
    onSuccess: savedRoute =>
      queryClient.setQueryData(
        getQueryKey(routeEndpoints.get, {params}),
        savedRoute,
      ),
  });

  function chooseStartStop(startStopId: string): void {
    const otherStopIds = stops
      .map(stop => stop.id)
      .filter(id => id !== startStopId);
    mutation.mutate({params, body: {stopIds: [startStopId, ...otherStopIds]}});
  }

  function optimizeOrder(): void {
    const orderedStops = optimizeStopOrder(stops, {
      startStopId: route.startStopId,
      depot: homeDepot,
      returnPoint: route.endPoint,
    });
    if (!orderedStops) {
      showToast(t('routeDetail.unlocatedStops'), 'danger');
      return;
    }
    const distances = {
      before: formatDistance(measureStopsLengthM(stops)),
      after: formatDistance(measureStopsLengthM(orderedStops)),
    };
    mutation.mutate(
      {params, body: {stopIds: orderedStops.map(stop => stop.id)}},
      {onSuccess: () => showToast(t('routeDetail.optimized', distances))},
    );
  }

  return {chooseStartStop, optimizeOrder, isSaving: mutation.isPending};
}
