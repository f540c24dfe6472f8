import {isDeepStrictEqual} from 'node:util';
import {proofEndpoints} from '@tramo/domain';
import {listItems} from '../builders.ts';

/** Returns a function that lists the proofs that differ from when it first read them. Only `status`, `undoStatus` and `collection` may change. */
export function createProofMonitor(company) {
  const originalsById = new Map();

  return async function listChangedProofs() {
    const proofs = await listItems(company, proofEndpoints.list);
    for (const proof of proofs.filter(({id}) => !originalsById.has(id))) {
      originalsById.set(proof.id, proof);
    }
    return proofs.filter(
      proof =>
        !isDeepStrictEqual(proof, {
          ...originalsById.get(proof.id),
          status: proof.status,
          undoStatus: proof.undoStatus,
          collection: proof.collection,
        }),
    );
  };
}
