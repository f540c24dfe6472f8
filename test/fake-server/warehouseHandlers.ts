import {
  applyLoadScan,
  applyReceivingScan,
  assertRouteCanLoad,
  assertRouteIsVisible,
  getAccessScope,
  getPendingStops,
  loadAuditSchema,
  PDF_MEDIA_TYPE,
  requireRecord,
  requireScanMatch,
  warehouseEndpoints,
} from '@tramo/domain';
import {renderLabels} from '@tramo/server/operations/labels/renderLabels.ts';
import {testClock} from '../support/testClock.ts';
import {buildRoute, findPendingStop} from './routeViews.ts';

function listBoxes(store) {
  return store.shipments.listRecords().flatMap(shipment => shipment.boxes);
}

function getBox(store, id) {
  return requireRecord(
    listBoxes(store).find(box => box.id === id),
    'box',
    id,
  );
}

export function getReceivingProgress({store}) {
  const boxes = listBoxes(store);
  return {
    receivedBoxCount: boxes.filter(box => box.receivedAt).length,
    totalBoxCount: boxes.length,
  };
}

function countAttempts(store, shipmentId) {
  const stopIds = store.proofs
    .listRecords()
    .filter(
      proof =>
        proof.shipmentId === shipmentId &&
        proof.kind === 'failed' &&
        proof.status === 'applied',
    )
    .map(proof => proof.stopId);
  return new Set(stopIds).size;
}

function saveReturn(store, shipment) {
  const pendingStop = findPendingStop(store, shipment.id);
  if (pendingStop) {
    store.stops.getRecord(pendingStop.id).state = 'failed';
  }
  if (shipment.state === 'received') {
    shipment.attempts = countAttempts(store, shipment.id);
  }
}

function receiveBox({store}, {body}) {
  const result = applyReceivingScan(
    requireScanMatch(body.code, store.shipments.listRecords()),
    body,
    testClock.now(),
  );
  if (result.outcome === 'received' && result.kind === 'return') {
    saveReturn(store, result.shipment);
  }
  store.shipments.saveRecord(result.shipment);
  return result;
}

function loadBox({store, user}, {params, body}) {
  const route = buildRoute(store, params.id);
  assertRouteIsVisible(getAccessScope(user), route);
  assertRouteCanLoad(route);
  const match = requireScanMatch(body.code, store.shipments.listRecords());
  const result = applyLoadScan({
    route,
    code: body.code,
    match,
    pendingStop: findPendingStop(store, match.shipment.id),
    now: testClock.now(),
  });
  store.shipments.saveRecord(result.shipment);
  store.routes.getRecord(route.id).state = 'loading';
  return result;
}

function getLoadAudit({store, user}, {params}) {
  const route = buildRoute(store, params.id);
  assertRouteIsVisible(getAccessScope(user), route);
  const missingBoxes = getPendingStops(route)
    .reverse()
    .flatMap(({id: stopId, seq, shipment}) =>
      shipment.boxes
        .filter(box => !box.loadedAt)
        .map(box => ({...shipment, ...box, stopId, seq})),
    );
  return loadAuditSchema.parse({...route, missingBoxes, boxesToUnload: []});
}

async function renderBoxLabels({store}, {body}) {
  const labels = body.boxIds
    .map(id => getBox(store, id))
    .map(box => ({box, shipment: store.shipments.getRecord(box.shipmentId)}));
  return {
    name: 'labels.pdf',
    mediaType: PDF_MEDIA_TYPE,
    bytes: await renderLabels({...store.company, labels}),
  };
}

function markLabelsPrinted({store}, {body}) {
  for (const id of body.boxIds) {
    getBox(store, id).labelPrinted = true;
  }
}

export const warehouseHandlers = [
  [warehouseEndpoints.receiveBox, receiveBox],
  [warehouseEndpoints.getProgress, getReceivingProgress],
  [warehouseEndpoints.renderLabels, renderBoxLabels],
  [warehouseEndpoints.markLabelsPrinted, markLabelsPrinted],
  [warehouseEndpoints.getLoadAudit, getLoadAudit],
  [warehouseEndpoints.loadBox, loadBox],
];
