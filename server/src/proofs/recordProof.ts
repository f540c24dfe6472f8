import {
  DomainError,
  getMediaId,
  getStopStateAfterProof,
  validateProof,
  type NewProof,
  type Proof,
} from '@tramo/domain';
import {updateBoxes} from '../boxes/boxQueries.ts';
import type {CommandContext} from '../context.ts';
import {computeSha256} from '../lib/computeSha256.ts';
import {getMedia} from '../media/mediaQueries.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {assertRouteIsVisible} from '../routes/routeAccess.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {transitionShipments} from '../shipments/transitionShipments.ts';
import {getStop, updateStopStates} from '../stops/stopQueries.ts';
import {findProofRequestHash, getProof, insertProof} from './proofQueries.ts';

export async function recordProof(
  context: CommandContext,
  proof: NewProof,
): Promise<Proof> {
  const requestHash = computeSha256(JSON.stringify([context.user.id, proof]));
  const storedRequestHash = await findProofRequestHash(context, proof.id);
  if (storedRequestHash === undefined) {
    await applyProof(context, proof, requestHash);
  } else if (storedRequestHash !== requestHash) {
    throw new DomainError(
      'idempotency_conflict',
      `Proof id=${proof.id} already names a different proof`,
    );
  }
  return getProof(context, proof.id);
}

async function applyProof(
  context: CommandContext,
  proof: NewProof,
  requestHash: string,
): Promise<void> {
  const stop = await getStop(context, proof.stopId);
  const route = await getRouteSummary(context, stop.routeId);
  assertRouteIsVisible(context.user, route);
  const {distanceM, exceedsLimit} = validateProof(proof, stop);
  for (const mediaUrl of [proof.photoUrl, proof.signatureUrl]) {
    if (mediaUrl) {
      await getMedia(context, getMediaId(mediaUrl), context.user.id);
    }
  }

  const {shipment} = stop;
  await insertProof(
    context,
    {
      ...proof,
      shipmentId: shipment.id,
      status: 'applied',
      distanceM,
      overridden: proof.overridden && exceedsLimit,
    },
    requestHash,
  );
  await updateStopStates(
    context,
    [stop.id],
    getStopStateAfterProof(proof.kind),
  );
  await transitionShipments(context, [shipment], proof.kind, {route});
  if (proof.kind === 'delivered') {
    await updateBoxes(
      context,
      shipment.boxes.map(box => ({...box, state: 'delivered'})),
    );
  }
  publishRouteChange(context, route);
}
