import {
  getProofEffects,
  getRouteHolder,
  hasBoxMismatch,
  isBoxDelivered,
  type Proof,
  type RouteSummary,
  type Stop,
} from '@tramo/domain';
import {recordWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {
  updateAttemptCounts,
  updateLacksProof,
} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {applyFailureReason} from '../holds/holdCommands.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {learnPin} from '../pins/learnPin.ts';
import {publishRouteChange} from '../routes/publishRouteChange.ts';
import {cancelPendingStop} from '../routes/stops/cancelPendingStop.ts';
import {updateStopStates} from '../routes/stops/stopQueries.ts';
import {
  addExtraBoxes,
  bindScannedCodes,
  receiveCompletePickup,
} from './pickupBoxes.ts';
import {updateBoxReview} from './proofQueries.ts';
import {splitOffRemainder} from './remainders.ts';

/** An office proof has no position. */
type AppliedProof = Pick<
  Proof,
  | 'id'
  | 'kind'
  | 'reason'
  | 'pickedBoxes'
  | 'undeliveredBoxes'
  | 'snapshot'
  | 'occurredAt'
> &
  Partial<Pick<Proof, 'lat' | 'lng' | 'accuracyM'>>;

/** Brings the stop, its shipment, the boxes and the ledger in line with a proof whose status is `applied`. */
export async function applyProof(
  context: CommandContext,
  proof: AppliedProof,
  stop: Stop,
  route: RouteSummary,
): Promise<void> {
  if (proof.kind === 'picked') {
    await applyPickup(context, proof, stop, route);
  } else if (stop.shipment.boxes.some(box => !isBoxDelivered(box, proof))) {
    const shipment = await splitOffRemainder(context, proof, stop, route);
    await saveProofEffects(context, proof, {...stop, shipment}, route);
  } else {
    await saveProofEffects(context, proof, stop, route);
  }
  if (proof.kind === 'failed' && isAttemptCountedNow(stop)) {
    await updateAttemptCounts(context, [stop.shipmentId]);
  }
  if (proof.kind === 'failed' && proof.reason) {
    await applyFailureReason(context, stop.shipmentId, proof.reason);
  }
  await learnPin(context, proof, stop);
  publishRouteChange(context, route);
}

/** A failure is counted at its stop's return. A transferred stop has none, and a late proof can arrive after it. */
function isAttemptCountedNow({state, shipment}: Stop): boolean {
  return (
    state === 'transferred' ||
    (state === 'failed' &&
      shipment.state !== 'failed' &&
      shipment.state !== 'returned')
  );
}

async function applyPickup(
  context: CommandContext,
  proof: AppliedProof,
  stop: Stop,
  route: RouteSummary,
): Promise<void> {
  const {pickedBoxes} = proof;
  const {shipment, assignedBoxes} = await addExtraBoxes(
    context,
    stop.shipment,
    pickedBoxes ?? [],
  );
  const hasExtraBox = shipment.boxCount > stop.shipment.boxCount;
  if (hasExtraBox || hasBoxMismatch(pickedBoxes, shipment.boxCount)) {
    await updateBoxReview(context, shipment.id, true);
  }
  await saveProofEffects(
    context,
    {...proof, pickedBoxes: assignedBoxes},
    {...stop, shipment},
    route,
  );
  await bindScannedCodes(context, shipment, assignedBoxes);
  await updateLacksProof(context, shipment.id, false);
  await receiveCompletePickup(context, shipment.id);
}

async function saveProofEffects(
  context: CommandContext,
  proof: AppliedProof,
  {id, state, shipment}: Stop,
  route: RouteSummary,
): Promise<void> {
  const {stopState, shipmentState, boxes} = getProofEffects(
    proof,
    state,
    shipment,
    getRouteHolder(route),
  );
  await updateStopStates(context, [id], stopState);
  if (proof.kind !== 'failed') {
    const otherStop = await cancelPendingStop(context, shipment.id);
    await updateBoxes(context, boxes);
    if (otherStop) {
      await notifyDriverOfStop(context, otherStop.id, {type: 'stop_completed'});
    }
  }
  const {recipientName, addressText, postalCode} = proof.snapshot;
  const visitedShipment = {
    ...shipment,
    recipientName,
    addressText,
    postalCode,
    // Without a list, the visit was for all the boxes.
    boxCount: proof.pickedBoxes?.length || shipment.boxCount,
  };
  await recordWork(context, proof, visitedShipment, route);
  if (shipmentState !== shipment.state) {
    await transitionShipments(context, [shipment], shipmentState, {
      route,
      occurredAt: proof.occurredAt,
    });
  } else if (proof.kind !== 'failed') {
    // A proof that replaces another changes no state, and `shipment.proof_voided` must not be the last webhook.
    context.publishEvent([shipment.id], {
      type: proof.kind,
      occurredAt: proof.occurredAt,
    });
  }
}
