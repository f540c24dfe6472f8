import {
  checkProofDistance,
  createStopSnapshot,
  getCoordinates,
  getDeliveryDetails,
  getMediaUrl,
  getProofPayment,
  type Proof,
  type Route,
  type Session,
} from '@tramo/domain';
import {useStore} from 'zustand';
import type {QueuedProof} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import {collectUndoneProofIds} from './buildLocalRoutes';
import {useAssignedRoutes} from './useAssignedRoutes';
import {useQueuedProofs} from './useQueuedProofs';

/** Returns the proof as the server is expected to store it, or null when its stop has left the phone. */
function predictProof(
  {fields, photo, signature}: QueuedProof,
  routes: Route[],
  {user, company}: Pick<Session, 'user' | 'company'>,
): Proof | null {
  const stop = routes
    .flatMap(route => route.stops)
    .find(({id}) => id === fields.stopId);
  const route = routes.find(({id}) => id === stop?.routeId);
  if (!stop || !route) {
    return null;
  }
  const {distanceM} = checkProofDistance(
    getCoordinates(fields),
    stop.proofRules,
  );
  const {payment, amountDue, currency} = getProofPayment(
    fields,
    stop.shipment,
    company.currency,
  );
  return {
    ...fields,
    ...getDeliveryDetails(fields),
    payment,
    amountDue,
    currency,
    collection:
      payment && currency ? {...payment, currency, id: fields.id} : null,
    shipmentId: stop.shipmentId,
    routeId: route.id,
    routeNumber: route.number,
    authorName: user.name,
    isOfficeProof: false,
    status: fields.requestReview ? 'pending_review' : 'applied',
    reviewReason: null,
    undoStatus: null,
    flags: [],
    snapshot: createStopSnapshot(stop),
    photoUrl: photo && getMediaUrl(photo.id),
    signatureUrl: signature && getMediaUrl(signature.id),
    distanceM,
    distanceLimitM: stop.proofRules.distanceLimitM,
    pickedBoxes: fields.pickedBoxes ?? null,
    expectedBoxCount: null,
    occurredAt: fields.at,
    uploadedAt: fields.at,
  };
}

/** Returns the driver's proofs of the open routes that are not undone, uploaded or not, oldest first. */
export function useDriverProofs(): Proof[] {
  const session = useSession();
  const {snapshot, confirmedOutcomes} = useStore(
    useServices().offline.routeCache.store,
  );
  const routes = useAssignedRoutes().data ?? [];
  const queueItems = useQueuedProofs();
  const undoneIds = collectUndoneProofIds(confirmedOutcomes, queueItems);

  const uploadedProofs = [
    ...(snapshot?.proofs ?? []),
    ...confirmedOutcomes.flatMap(({proof}) => proof ?? []),
  ];
  const proofsById = new Map(uploadedProofs.map(proof => [proof.id, proof]));
  // After a lost response, a proof is both uploaded and queued.
  const queuedProofs = queueItems
    .filter(item => item.type === 'proof')
    .filter(({fields}) => !proofsById.has(fields.id))
    .flatMap(item => predictProof(item, routes, session) ?? []);
  const requestedIds = queueItems
    .filter(item => item.type === 'undo' && item.isPaid)
    .map(item => item.fields.id);
  return [...proofsById.values(), ...queuedProofs]
    .filter(({id}) => !undoneIds.has(id))
    .map(proof =>
      requestedIds.includes(proof.id)
        ? {...proof, undoStatus: 'requested'}
        : proof,
    );
}
