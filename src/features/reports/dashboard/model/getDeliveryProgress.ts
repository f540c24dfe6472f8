import {sumBy, type Dashboard} from '@tramo/domain';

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
  return {
    delivered: shipmentCounts.delivered,
    out: sumBy(routes, route => route.outDeliveryCount),
    failed: sumBy(routes, route => route.failedDeliveryCount),
  };
}
