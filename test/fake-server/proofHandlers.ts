import {
  getMediaUrl,
  getStopStateAfterProof,
  mediaEndpoints,
  proofEndpoints,
  validateProof,
} from '@tramo/domain';
import {detectImageType} from '@tramo/server/media/detectImageType.ts';
import {assertRouteIsVisible} from '@tramo/server/routes/routeAccess.ts';
import {buildStop} from './routeViews.ts';
import {transitionShipment} from './shipmentHandlers.ts';

async function uploadMedia({store}, {body: {id}, file}) {
  store.media.saveRecord({
    ...file,
    id,
    mediaType: await detectImageType(file.bytes),
  });
  return {id, url: getMediaUrl(id)};
}

function applyProof({store, user}, proof) {
  const stop = store.stops.getRecord(proof.stopId);
  assertRouteIsVisible(user, store.routes.getRecord(stop.routeId));
  const {distanceM} = validateProof(proof, buildStop(store, stop));

  transitionShipment(store, stop.shipmentId, proof.kind);
  stop.state = getStopStateAfterProof(proof.kind);
  return store.proofs.saveRecord({
    ...proof,
    shipmentId: stop.shipmentId,
    authorName: user.name,
    status: 'applied',
    distanceM,
    uploadedAt: new Date().toISOString(),
  });
}

export const proofHandlers = [
  [mediaEndpoints.upload, uploadMedia],
  [mediaEndpoints.get, ({store}, {params}) => store.media.getRecord(params.id)],
  [
    proofEndpoints.create,
    (context, {body}) =>
      context.store.proofs.findRecord(body.id) ?? applyProof(context, body),
  ],
];
