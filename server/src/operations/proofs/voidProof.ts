import {
  assertDeliveriesAreCanceled,
  assertIsNotHandedOver,
  assertProofCanBeVoided,
  canReopenStop,
  getRouteHolder,
  getVoidEffects,
  isUndoInReview,
  type NewShipmentEvent,
  type Proof,
  type ProofVoid,
  type RouteSummary,
} from '@tramo/domain';
import {reverseCashEntry} from '../../billing/cash/cashCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {listPickupDeliveries} from '../../shipments/pickupDeliveryQueries.ts';
import {
  getShipment,
  updateAttemptCounts,
} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {releaseHold} from '../holds/holdCommands.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {updateStopStates} from '../routes/stops/stopQueries.ts';
import {restoreExpectedBoxes} from './pickupBoxes.ts';
import {getProof, updateUndoStatus} from './proofQueries.ts';
import {getUndoSituation, reopenStop} from './reopenStop.ts';
import {revertProof} from './revertProof.ts';

async function voidSuccess(
  context: CommandContext,
  proof: Proof,
  route: RouteSummary,
  event: NewShipmentEvent,
): Promise<void> {
  assertDeliveriesAreCanceled(
    await listPickupDeliveries(context, proof.shipmentId),
  );
  await revertProof(context, proof);
  const shipment = await getShipment(context, proof.shipmentId);
  const {stopState, shipmentState, boxes} = getVoidEffects(
    shipment,
    getRouteHolder(route),
  );
  if (shipmentState !== shipment.state) {
    assertIsNotHandedOver(shipment, [proof]);
  }

  await updateStopStates(context, [proof.stopId], stopState);
  await updateBoxes(context, boxes);
  if (shipmentState === 'manifested') {
    await restoreExpectedBoxes(context, shipment, proof);
  }
  if (shipmentState === shipment.state) {
    await appendShipmentEvents(context, [shipment.id], event);
  } else {
    await transitionShipments(context, [shipment], shipmentState, event);
  }
}

/** Reverts the failure's attempt and its hold. The boxes stay where they are. */
async function voidFailure(
  context: CommandContext,
  proof: Proof,
  event: NewShipmentEvent,
): Promise<void> {
  const shipment = await getShipment(context, proof.shipmentId);
  await revertProof(context, proof);
  await updateAttemptCounts(context, [shipment.id]);
  await appendShipmentEvents(context, [shipment.id], event);
  if (
    shipment.hold === 'for_office' &&
    shipment.lastFailureReason === proof.reason
  ) {
    await releaseHold(context, shipment);
  }
}

export async function voidProof(
  context: CommandContext,
  proofId: string,
  {reason, refundedBy}: Partial<ProofVoid> = {},
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  assertProofCanBeVoided(proof);
  const route = await getRouteSummary(context, proof.routeId);
  const event: NewShipmentEvent = {
    type: 'proof_voided',
    route,
    details: {reason},
  };
  const isUndoGranted =
    isUndoInReview(proof) &&
    canReopenStop(proof, await getUndoSituation(context, proof, route));
  if (isUndoGranted) {
    await updateUndoStatus(context, proofId, 'undone');
    await reopenStop(context, proof, route, event);
  } else if (proof.kind === 'failed') {
    await voidFailure(context, proof, event);
  } else {
    await voidSuccess(context, proof, route, event);
  }
  if (refundedBy && proof.collection) {
    await reverseCashEntry(context, proof.collection.id, {refundedBy});
  }
  await notifyDriverOfStop(context, proof.stopId, {
    type: isUndoGranted ? 'undo_granted' : 'proof_voided',
  });
  return getProof(context, proofId);
}
