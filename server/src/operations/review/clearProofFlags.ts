import type {Proof} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getProof, updateFlagReview} from '../proofs/proofQueries.ts';
import {assertShipmentIsInReview} from './reviewQueries.ts';

/** Takes a flagged proof out of Review. The proof stays applied, and keeps its `flags`. */
export async function clearProofFlags(
  context: CommandContext,
  proofId: string,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  await assertShipmentIsInReview(
    context,
    proof.shipmentId,
    ['proof_flagged', 'payment_flagged'],
    proofId,
  );

  await updateFlagReview(context, proofId, false);
  await appendShipmentEvents(context, [proof.shipmentId], {
    type: 'proof_checked',
    route: {id: proof.routeId, number: proof.routeNumber},
  });
  return proof;
}
