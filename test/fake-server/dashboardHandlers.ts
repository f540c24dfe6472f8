import {
  createRecord,
  dashboardEndpoints,
  estimateRoutes,
  getRoadStatus,
  ROUTE_STATES,
  SHIPMENT_STATES,
} from '@tramo/domain';
import {testClock} from '../support/testClock.ts';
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
  const now = testClock.now();
  const estimates = estimateRoutes(
    routes.filter(route => route.state === 'dispatched'),
    store.company,
    now,
  );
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
    roadStatuses: [...estimates.values()].map(estimate =>
      getRoadStatus(estimate, null, now),
    ),
    receiving: getReceivingProgress({store}),
    scansByHour: [],
    reviewCount: 0,
    openUploads: [],
    failedDeliveries: failedProofs.map(proof => ({
      ...store.shipments.getRecord(proof.shipmentId),
      ...proof,
      cause: 'attempt_failed',
      driverName: proof.authorName,
    })),
  };
}

export const dashboardHandlers = [[dashboardEndpoints.get, getDashboard]];
