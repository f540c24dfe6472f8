import {
  assertIsNotBlockedByErasure,
  assertIsNotHandedOver,
  assertProofAwaitsReview,
  hasPaymentFlag,
  type Proof,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {updateSupersededNotifications} from '../notifications/notificationQueries.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {resumeRouteClosing} from '../routes/closeRoute.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getStop, updateStopStates} from '../routes/stops/stopQueries.ts';
import {applyProof} from './applyProof.ts';
import {
  findAppliedSuccess,
  getProof,
  listProofsOfShipment,
  updateFlagReview,
  updateProofStatus,
} from './proofQueries.ts';
import {revertProof} from './revertProof.ts';

/** Unlike `voidProof`, it leaves the shipment completed, because another proof replaces it. */
async function voidReplacedProof(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const proof = await findAppliedSuccess(context, shipmentId);
  if (!proof) {
    return;
  }
  const route = await getRouteSummary(context, proof.routeId);
  await revertProof(context, proof);
  await updateStopStates(context, [proof.stopId], 'canceled');
  await appendShipmentEvents(context, [shipmentId], {
    type: 'proof_voided',
    route,
  });
  await notifyDriverOfStop(context, proof.stopId, {type: 'proof_voided'});
}

/** The decision replaces an unseen notification that the proof is in review. */
async function notifyDriverOfDecision(
  context: CommandContext,
  {routeId, stopId}: Proof,
  type: 'proof_accepted' | 'proof_rejected',
): Promise<void> {
  await updateSupersededNotifications(context, routeId, 'proof_held', stopId);
  await notifyDriverOfStop(context, stopId, {type});
}

export async function acceptProof(
  context: CommandContext,
  proofId: string,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  assertProofAwaitsReview(proof);
  const shipment = await getShipment(context, proof.shipmentId);
  assertIsNotBlockedByErasure(proof, shipment);
  if (proof.kind === 'delivered') {
    assertIsNotHandedOver(
      shipment,
      await listProofsOfShipment(context, proof.shipmentId),
    );
  }
  if (proof.kind !== 'failed') {
    await voidReplacedProof(context, proof.shipmentId);
  }

  const route = await getRouteSummary(context, proof.routeId);
  await updateProofStatus(context, proofId, 'applied');
  // Accepting decides on the visit. A doubtful payment is a decision of its own.
  await updateFlagReview(context, proofId, hasPaymentFlag(proof));
  await appendShipmentEvents(context, [proof.shipmentId], {
    type: 'proof_accepted',
    route,
  });
  await applyProof(context, proof, await getStop(context, proof.stopId), route);
  await notifyDriverOfDecision(context, proof, 'proof_accepted');
  await resumeRouteClosing(context, proof.shipmentId);
  return getProof(context, proofId);
}

/** A stop that is still pending returns to its driver, or fails if its route is closed. */
export async function rejectProof(
  context: CommandContext,
  proofId: string,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  assertProofAwaitsReview(proof);

  const route = await getRouteSummary(context, proof.routeId);
  await updateProofStatus(context, proofId, 'rejected');
  await appendShipmentEvents(context, [proof.shipmentId], {
    type: 'proof_rejected',
    route,
  });
  await notifyDriverOfDecision(context, proof, 'proof_rejected');
  await resumeRouteClosing(context, proof.shipmentId);
  return getProof(context, proofId);
}
