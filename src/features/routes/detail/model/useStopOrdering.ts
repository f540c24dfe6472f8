import {
  createDayClock,
  fitOrderToWindows,
  getLocalDate,
  getPendingStops,
  listRemainingStops,
  measureStopsLengthM,
  optimizeStopOrder,
  routeEndpoints,
  routeEstimateEndpoints,
  type Route,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useRouteToast} from '@/entities/location/model/doubtfulPinHooks';
import {listDoubtfulShipments} from '@/entities/route/model/routeAppearance';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';
import {getOptimizationGoal} from './getOptimizationGoal';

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
  const showRouteToast = useRouteToast();
  const {homeDepot, timeZone} = useCompany();
  const params = {id: route.id};

  function showRoute(currentRoute: Route): void {
    cacheResponse(queryClient, routeEndpoints.get, {params}, currentRoute);
  }

  const reordering = useApiMutation(routeEndpoints.reorder, {
    onSuccess: showRoute,
  });

  /** The server knows when the driver's earlier routes end. */
  async function fetchDepartureSeconds(): Promise<number> {
    const {departureAt} = await api.request(routeEstimateEndpoints.get, {
      params,
    });
    const date = getLocalDate(new Date(departureAt), timeZone);
    return createDayClock(date, timeZone).getSeconds(departureAt);
  }

  const optimization = useAction(async (onRefused: () => void) => {
    // Right after a location is corrected, the screen can still hold the former coordinates.
    const currentRoute = await api.request(routeEndpoints.get, {params});
    const stops = getPendingStops(currentRoute);
    const shortestOrder = optimizeStopOrder(stops, {
      startStopId: currentRoute.startStopId,
      depot: homeDepot,
      returnPoint: currentRoute.endPoint,
    });
    if (!shortestOrder) {
      showRoute(currentRoute);
      onRefused();
      return;
    }
    const {stops: orderedStops, lateStopCount} = fitOrderToWindows(
      shortestOrder,
      {
        origin: homeDepot,
        endPoint: currentRoute.endPoint,
        departureSeconds: await fetchDepartureSeconds(),
        travelModel: currentRoute.travelModel,
      },
    );
    const message = t(
      `routeDetail.optimized.${getOptimizationGoal(stops, shortestOrder, orderedStops)}`,
      {
        before: formatDistance(measureStopsLengthM(stops)),
        after: formatDistance(measureStopsLengthM(orderedStops)),
      },
    );
    reordering.mutate(
      {params, body: {stopIds: orderedStops.map(stop => stop.id)}},
      {
        onSuccess: () =>
          lateStopCount > 0
            ? showToast(
                t('routeDetail.optimizedLate', {count: lateStopCount}),
                'danger',
              )
            : showRouteToast(
                message,
                listDoubtfulShipments(currentRoute).length,
              ),
      },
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
