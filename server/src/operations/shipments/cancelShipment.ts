import {
  assertPermission,
  assertShipmentTransition,
  getCancellationPermission,
  hasPermission,
  listLostBoxes,
  returnBoxesToClient,
  type Cancellation,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {updateBoxes} from '../../shipments/boxes/boxQueries.ts';
import {writeOffBoxes} from '../../shipments/boxes/writeOffBoxes.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {transitionShipments} from '../../shipments/transitionShipments.ts';
import {
  findVisitableStop,
  notifyDriverOfStop,
} from '../notifications/notifyDriver.ts';
import {findAppliedSuccess} from '../proofs/proofQueries.ts';
import {voidProof} from '../proofs/voidProof.ts';
import {cancelPendingStop} from '../routes/stops/cancelPendingStop.ts';

async function voidAppliedProof(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  const proof = await findAppliedSuccess(context, shipmentId);
  if (proof) {
    await voidProof(context, proof.id);
  }
}

/** A box stays where it is, unless the user states that its client took it or a manager gives it up as lost. */
export async function cancelShipment(
  context: CommandContext,
  shipmentId: string,
  cancellation: Cancellation,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  assertShipmentTransition(shipment, 'canceled');
  assertPermission(
    context.actor.role,
    getCancellationPermission(shipment, context.company.maxAttempts),
  );

  const stop = await findVisitableStop(context, shipment);
  await cancelPendingStop(context, shipmentId);
  await transitionShipments(context, [shipment], 'canceled', {
    type: 'canceled',
    details: cancellation,
  });
  if (cancellation.isCharged === false) {
    await voidAppliedProof(context, shipmentId);
  }
  if (cancellation.reason === 'returned_to_client') {
    await updateBoxes(context, returnBoxesToClient(shipment.boxes));
  }
  if (hasPermission(context.actor.role, 'resolveReview')) {
    await writeOffBoxes(
      context,
      shipmentId,
      listLostBoxes(shipment.boxes, cancellation.reason),
    );
  }
  if (stop) {
    await notifyDriverOfStop(context, stop.id, {type: 'stop_canceled'});
  }
}
