import {
  assertRouteIsVisible,
  decideProofOutcome,
  DomainError,
  getAccessScope,
  getMediaUrl,
  getProofEffects,
  getRouteHolder,
  getStopVersion,
  isAppliedSuccess,
  mediaEndpoints,
  proofEndpoints,
} from '@tramo/domain';
import {detectImageType} from '@tramo/server/operations/media/detectImageType.ts';
import {testClock} from '../support/testClock.ts';
import {buildRoute, buildStop, findPendingStop} from './routeViews.ts';
import {getShipmentDetail, transitionShipment} from './shipmentHandlers.ts';
import {createFilteredPage} from './store.ts';

async function uploadMedia({store}, {body: {id}, file}) {
  store.media.saveRecord({
    ...file,
    id,
    mediaType: await detectImageType(file.path),
  });
  return {id, url: getMediaUrl(id)};
}

function applyProof(store, proof, stop) {
  const shipment = store.shipments.getRecord(stop.shipmentId);
  const effects = getProofEffects(
    proof,
    stop.state,
    shipment,
    getRouteHolder(buildRoute(store, stop.routeId)),
  );
  stop.state = effects.stopState;
  shipment.boxes = effects.boxes;
  if (effects.shipmentState !== shipment.state) {
    transitionShipment(store, shipment.id, effects.shipmentState);
  }
  const pendingStop = findPendingStop(store, shipment.id);
  if (pendingStop && isAppliedSuccess(proof)) {
    store.stops.getRecord(pendingStop.id).state = 'canceled';
  }
}

function getDispatchedVersion(store, stop) {
  return {
    ...getStopVersion(buildStop(store, stop)),
    version: 'dispatched',
    proofRules: stop.dispatchedProofRules,
    sentAt: stop.dispatchedAt,
  };
}

function storeProof({store, user}, newProof) {
  const stop = store.stops.getRecord(newProof.stopId);
  const route = store.routes.getRecord(stop.routeId);
  assertRouteIsVisible(getAccessScope(user), route);
  const {proofs, boxes} = getShipmentDetail(store, stop.shipmentId);
  const proof = store.proofs.saveRecord({
    ...newProof,
    ...decideProofOutcome(newProof, buildStop(store, stop), {
      sentVersions: stop.dispatchedAt
        ? [getDispatchedVersion(store, stop)]
        : [],
      uploadedAt: testClock.now(),
      hasAppliedSuccess: proofs.some(isAppliedSuccess),
      hasReceiptAfterDispatch: boxes.some(
        box => box.receivedAt > stop.dispatchedAt,
      ),
    }),
    shipmentId: stop.shipmentId,
    routeId: route.id,
    routeNumber: route.number,
    authorName: user.name,
    isOfficeProof: false,
    uploadedAt: testClock.now().toISOString(),
  });
  if (proof.status === 'applied') {
    applyProof(store, proof, stop);
  }
  return proof;
}

function recordProof(context, {body}) {
  const {proofs, proofRequests} = context.store;
  const content = JSON.stringify([context.user.id, body]);
  const storedRequest = proofRequests.findRecord(body.id);
  if (!storedRequest) {
    storeProof(context, body);
    proofRequests.saveRecord({id: body.id, content});
  } else if (storedRequest.content !== content) {
    throw new DomainError(
      'idempotency_conflict',
      `Proof id=${body.id} already names a different proof`,
    );
  }
  return proofs.getRecord(body.id);
}

export const proofHandlers = [
  [mediaEndpoints.upload, uploadMedia],
  [mediaEndpoints.get, ({store}, {params}) => store.media.getRecord(params.id)],
  [
    proofEndpoints.list,
    ({store}, {query: {shipmentId, routeId}}) =>
      createFilteredPage(store.proofs.listRecords(), {shipmentId, routeId}),
  ],
  [proofEndpoints.create, recordProof],
];
