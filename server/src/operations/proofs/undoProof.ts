import {
  DomainError,
  isProofActive,
  needsUndoReview,
  type NewShipmentEvent,
  type Proof,
  type RouteSummary,
  assertRouteIsVisible,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {resumeRouteClosing} from '../routes/closeRoute.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getProof, updateProofStatus, updateUndoStatus} from './proofQueries.ts';
import {getUndoSituation, reopenStop} from './reopenStop.ts';

export function createUndoEvent(route: RouteSummary): NewShipmentEvent {
  return {type: 'proof_voided', route, details: {isUndo: true}};
}

/** A proof that awaits review has changed nothing, so it only leaves Review. */
async function withdrawProof(
  context: CommandContext,
  {id, shipmentId}: Proof,
  route: RouteSummary,
): Promise<void> {
  await updateProofStatus(context, id, 'voided');
  await appendShipmentEvents(context, [shipmentId], createUndoEvent(route));
  await resumeRouteClosing(context, shipmentId);
}

/** Voids a driver's own proof and reopens its stop, or else asks a manager to. A repeated call changes nothing. */
export async function undoProof(
  context: CommandContext,
  proof: Proof,
): Promise<Proof> {
  const {id, shipmentId} = proof;
  const route = await getRouteSummary(context, proof.routeId);
  assertRouteIsVisible(context.accessScope, route);
  if (proof.isOfficeProof) {
    throw new DomainError(
      'forbidden',
      `Only its author can undo proof ${id}: isOfficeProof=true`,
    );
  }
  if (!isProofActive(proof) || proof.undoStatus !== null) {
    return proof;
  }

  const needsReview = needsUndoReview(
    proof,
    await getUndoSituation(context, proof, route),
  );
  await updateUndoStatus(context, id, needsReview ? 'requested' : 'undone');
  if (needsReview) {
    await appendShipmentEvents(context, [shipmentId], {
      type: 'undo_requested',
      route,
    });
  } else if (proof.status === 'applied') {
    await reopenStop(context, proof, route, createUndoEvent(route));
  } else {
    await withdrawProof(context, proof, route);
  }
  publishRouteChange(context, route);
  return getProof(context, id);
}
