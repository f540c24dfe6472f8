import {
  createRecord,
  dashboardEndpoints,
  ROUTE_STATES,
  SHIPMENT_STATES,
} from '@tramo/domain';
import {listRoutes} from './routeViews.ts';
import {getReceivingProgress} from './warehouseHandlers.ts';

function countByState(records, states) {
  return createRecord(
    states,
    state => records.filter(record => record.state === state).length,
  );
}

function getDashboard({store}) {
  const routes = listRoutes(store);
  const failedProofs = store.proofs
    .listRecords()
    .filter(proof => proof.kind === 'failed');
  return {
    date: store.company.today,
    shipmentCounts: countByState(
      store.shipments.listRecords(),
      SHIPMENT_STATES,
    ),
    routeCounts: countByState(routes, ROUTE_STATES),
    routes,
    receiving: getReceivingProgress({store}),
    scansByHour: [],
    reviewCount: 0,
    failedDeliveries: failedProofs.map(proof => ({
      ...store.shipments.getRecord(proof.shipmentId),
      ...proof,
      cause: 'attempt_failed',
      driverName: proof.authorName,
    })),
  };
}

export const dashboardHandlers = [[dashboardEndpoints.get, getDashboard]];
