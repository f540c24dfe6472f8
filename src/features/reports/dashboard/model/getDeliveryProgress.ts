import {sumBy, type Dashboard} from '@tramo/domain';

interface DeliveryProgress {
  delivered: number;
  failed: number;
  total: number;
}

/**
 * The undelivered ones are counted as stops, because the shipment counts include pickups
 * and lose a failure when its route closes.
 */
export function getDeliveryProgress({
  shipmentCounts,
  routes,
}: Dashboard): DeliveryProgress {
  return {
    delivered: shipmentCounts.delivered,
    failed: sumBy(routes, route => route.failedDeliveryCount),
    total:
      shipmentCounts.delivered + sumBy(routes, route => route.undeliveredCount),
  };
}
