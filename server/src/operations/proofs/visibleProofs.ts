import {
  createNotFoundError,
  getScopedClientId,
  isProofVisibleToClient,
  redactProof,
  type Page,
  type Proof,
  type ProofQuery,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {getProof, listProofs} from './proofQueries.ts';

/** To a client, every proof but the applied ones of its own shipments is absent. */
export async function getVisibleProof(
  context: RequestContext,
  proofId: string,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  const clientId = getScopedClientId(context.accessScope);
  if (clientId === null) {
    return proof;
  }
  const shipment = await getShipment(context, proof.shipmentId);
  if (shipment.clientId !== clientId || !isProofVisibleToClient(proof)) {
    throw createNotFoundError('proof', proofId);
  }
  return redactProof(proof, shipment.clientName);
}

export async function listVisibleProofs(
  context: RequestContext,
  query: ProofQuery,
): Promise<Page<Proof>> {
  const page = await listProofs(context, query);
  const clientId = getScopedClientId(context.accessScope);
  if (clientId === null) {
    return page;
  }
  const {name} = await getClient(context, clientId);
  return {...page, items: page.items.map(proof => redactProof(proof, name))};
}
