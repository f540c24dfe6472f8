import {
  DomainError,
  getBoxesAfterUndo,
  getRouteHolder,
  isProofActive,
  needsUndoReview,
  type NewShipmentEvent,
  type Proof,
  type RouteSummary,
  assertRouteIsVisible,
} from '@tramo/domain';
import {isShipmentSettled} from '../../billing/work/workQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {
  appendShipmentEvents,
  listShipmentEvents,
} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {resumeRouteClosing} from '../routes/closeRoute.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getStop, updateStopStates} from '../routes/stops/stopQueries.ts';
import {restoreExpectedBoxes} from './pickupBoxes.ts';
import {getProof, updateProofStatus, updateUndoStatus} from './proofQueries.ts';
import {findRemainder} from './remainders.ts';
import {revertProof} from './revertProof.ts';

export function createUndoEvent(route: RouteSummary): NewShipmentEvent {
  return {type: 'proof_voided', route, details: {isUndo: true}};
}

async function reopenStop(
  context: CommandContext,
  proof: Proof,
  route: RouteSummary,
): Promise<void> {
  await revertProof(context, proof);
  const shipment = await getShipment(context, proof.shipmentId);
  await updateBoxes(
    context,
    getBoxesAfterUndo(shipment, getRouteHolder(route)),
  );
  if (proof.kind === 'picked') {
    await restoreExpectedBoxes(context, shipment, proof);
  }
  await updateStopStates(context, [proof.stopId], 'pending');
  await transitionShipments(context, [shipment], 'out', createUndoEvent(route));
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

  const needsReview = needsUndoReview(proof, {
    route,
    stop: await getStop(context, proof.stopId),
    events: await listShipmentEvents(context, shipmentId),
    isSettled: await isShipmentSettled(context, shipmentId),
    hasHandledRemainder: (await findRemainder(context, id))?.isHandled ?? false,
  });
  await updateUndoStatus(context, id, needsReview ? 'requested' : 'undone');
  if (needsReview) {
    await appendShipmentEvents(context, [shipmentId], {
      type: 'undo_requested',
      route,
    });
  } else if (proof.status === 'applied') {
    await reopenStop(context, proof, route);
  } else {
    await withdrawProof(context, proof, route);
  }
  publishRouteChange(context, route);
  return getProof(context, id);
}
