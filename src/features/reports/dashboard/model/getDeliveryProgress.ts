import {
  countPendingStops,
  isRouteUndispatched,
  sumBy,
  type Dashboard,
} from '@tramo/domain';

interface DeliveryProgress {
  delivered: number;
  out: number;
  failed: number;
}

/**
 * `out` and `failed` count stops, because the shipment counts include pickups and lose a failure
 * when its route closes.
 */
export function getDeliveryProgress({
  shipmentCounts,
  routes,
}: Dashboard): DeliveryProgress {
  const departedRoutes = routes.filter(
    route => route.type === 'delivery' && !isRouteUndispatched(route),
  );
  return {
    delivered: shipmentCounts.delivered,
    out: sumBy(departedRoutes, countPendingStops),
    failed: sumBy(departedRoutes, route => route.failedStopCount),
  };
}
