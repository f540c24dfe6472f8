import type {Proof} from '@tramo/domain';
import {reverseWork} from '../../billing/work/workCommands.ts';
import type {CompanyScope} from '../../platform/context.ts';
import {updateLastFailureReason} from '../../shipments/holdQueries.ts';
import {listProofsOfShipment, updateProofStatus} from './proofQueries.ts';
import {mergeRemainder} from './remainders.ts';

/** Voids an applied proof with its work, its remainder or its failure reason. The caller sets the states that follow. */
export async function revertProof(
  scope: CompanyScope,
  proof: Proof,
): Promise<void> {
  await updateProofStatus(scope, proof.id, 'voided');
  await reverseWork(scope, proof);
  if (proof.kind !== 'failed') {
    await mergeRemainder(scope, proof);
    return;
  }
  const proofs = await listProofsOfShipment(scope, proof.shipmentId);
  const lastFailure = proofs.findLast(
    ({kind, status}) => kind === 'failed' && status === 'applied',
  );
  await updateLastFailureReason(
    scope,
    proof.shipmentId,
    lastFailure?.reason ?? null,
  );
}
