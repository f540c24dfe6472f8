import {warehouseEndpoints} from '@tramo/domain';
import {createDispatchedRoute, recordProof} from './builders.ts';

export function scanAtReceiving(company, code, fields = {}) {
  return company.dispatcher.request(warehouseEndpoints.receiveBox, {
    body: {code, ...fields},
  });
}

/** Returns a dispatched route whose only stop has a failed proof. */
export async function createFailedDelivery(company, shipmentFields) {
  const route = await createDispatchedRoute(company, {
    shipments: [shipmentFields],
  });
  await recordProof(company.driver, route.stops[0], {
    kind: 'failed',
    reason: 'Nobody home',
  });
  return route;
}
