import type {Proof} from '@tramo/domain';
import {reverseWork} from '../../billing/work/workCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateLastFailureReason} from '../../shipments/holdQueries.ts';
import {revertLearnedPin} from '../pins/learnPin.ts';
import {listProofsOfShipment, updateProofStatus} from './proofQueries.ts';
import {mergeRemainder} from './remainders.ts';

/** Voids an applied proof with its work, its remainder or its failure reason. The caller sets the states that follow. */
export async function revertProof(
  context: CommandContext,
  proof: Proof,
): Promise<void> {
  await updateProofStatus(context, proof.id, 'voided');
  await reverseWork(context, proof);
  if (proof.kind !== 'failed') {
    await mergeRemainder(context, proof);
    await revertLearnedPin(context, proof);
    return;
  }
  const proofs = await listProofsOfShipment(context, proof.shipmentId);
  const lastFailure = proofs.findLast(
    ({kind, status}) => kind === 'failed' && status === 'applied',
  );
  await updateLastFailureReason(
    context,
    proof.shipmentId,
    lastFailure?.reason ?? null,
  );
}
