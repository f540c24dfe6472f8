import type {Route} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import {listTrackingUrls} from '../../../shipments/tracking/trackingLinks.ts';

/** A driver sends these links from the phone, also while offline. */
export async function attachTrackingUrls(
  context: RequestContext,
  routes: Route[],
): Promise<Route[]> {
  const urls = await listTrackingUrls(
    context,
    routes.flatMap(route => route.stops.map(stop => stop.shipmentId)),
  );
  return routes.map(route => ({
    ...route,
    stops: route.stops.map(stop => ({
      ...stop,
      trackingUrl: urls.get(stop.shipmentId) ?? null,
    })),
  }));
}
