import {routeEndpoints, shipmentEndpoints} from '@tramo/domain';
import {loadBoxes, recordProof} from './builders.ts';

export function failStop(driver, stop) {
  return recordProof(driver, stop, {kind: 'failed', reason: 'Nobody home'});
}

export function closeRoute(company, route, body = {}) {
  return company.dispatcher.request(routeEndpoints.close, {
    params: route,
    body,
  });
}

export function cancelStop(company, stop) {
  return company.admin.request(shipmentEndpoints.cancel, {
    params: stop.shipment,
    body: {reason: 'withdrawn'},
  });
}

/** Dispatches a delivery that is back in the warehouse on a route of its own. */
export async function redispatchShipment(company, shipment) {
  const route = await company.dispatcher.request(routeEndpoints.create, {
    body: {
      driverId: company.driver.user.id,
      date: company.today,
      shipmentIds: [shipment.id],
    },
  });
  await loadBoxes(company, route);
  return company.dispatcher.request(routeEndpoints.dispatch, {params: route});
}
