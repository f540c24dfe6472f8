import type {Proof} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {getProof, updateUndoStatus} from '../proofs/proofQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Keeps a proof that its driver asked to undo. */
export async function declineUndo(
  context: CommandContext,
  proofId: string,
): Promise<Proof> {
  const {shipmentId, stopId, routeId, routeNumber} = await getProof(
    context,
    proofId,
  );
  await assertShipmentIsInReview(
    context,
    shipmentId,
    ['undo_requested'],
    proofId,
  );

  await updateUndoStatus(context, proofId, 'declined');
  await appendShipmentEvents(context, [shipmentId], {
    type: 'undo_declined',
    route: {id: routeId, number: routeNumber},
  });
  await notifyDriverOfStop(context, stopId, {type: 'undo_declined'});
  return getProof(context, proofId);
}
