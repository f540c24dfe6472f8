import {
  getPendingStops,
  listRemainingStops,
  measureStopsLengthM,
  optimizeStopOrder,
  routeEndpoints,
  type Route,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

interface StopOrdering {
  /** The stop at `targetIndex` 0 becomes the start stop, or after dispatch the next one. */
  moveStop: (stopId: string, targetIndex: number) => void;
  /** Calls `onRefused` when a stop has no location. */
  optimizeOrder: (onRefused: () => void) => void;
  isSaving: boolean;
}

export function useStopOrdering(route: Route): StopOrdering {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const {formatDistance} = useFormatters();
  const showToast = useToast();
  const {homeDepot} = useCompany();
  const params = {id: route.id};

  function showRoute(currentRoute: Route): void {
    cacheResponse(queryClient, routeEndpoints.get, {params}, currentRoute);
  }

  const reordering = useApiMutation(routeEndpoints.reorder, {
    onSuccess: showRoute,
  });

  const optimization = useAction(async (onRefused: () => void) => {
    // Right after a location is corrected, the screen can still hold the former coordinates.
    const currentRoute = await api.request(routeEndpoints.get, {params});
    const stops = getPendingStops(currentRoute);
    const orderedStops = optimizeStopOrder(stops, {
      startStopId: currentRoute.startStopId,
      depot: homeDepot,
      returnPoint: currentRoute.endPoint,
    });
    if (!orderedStops) {
      showRoute(currentRoute);
      onRefused();
      return;
    }
    const distances = {
      before: formatDistance(measureStopsLengthM(stops)),
      after: formatDistance(measureStopsLengthM(orderedStops)),
    };
    reordering.mutate(
      {params, body: {stopIds: orderedStops.map(stop => stop.id)}},
      {onSuccess: () => showToast(t('routeDetail.optimized', distances))},
    );
  });

  function moveStop(stopId: string, targetIndex: number): void {
    const stopIds = listRemainingStops(route)
      .map(stop => stop.id)
      .filter(id => id !== stopId);
    stopIds.splice(targetIndex, 0, stopId);
    reordering.mutate({params, body: {stopIds}});
  }

  return {
    moveStop,
    optimizeOrder: optimization.mutate,
    isSaving: optimization.isPending || reordering.isPending,
  };
}
