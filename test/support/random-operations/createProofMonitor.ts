import {isDeepStrictEqual} from 'node:util';
import {proofEndpoints} from '@tramo/domain';
import {listItems} from '../builders.ts';

/** Returns a function that lists the proofs that differ from when it first read them, or they were erased. Only `status`, `undoStatus` and `collection` may change. */
export function createProofMonitor(company) {
  const originalsById = new Map();

  return async function listChangedProofs() {
    const proofs = await listItems(company, proofEndpoints.list);
    for (const proof of proofs) {
      const original = originalsById.get(proof.id);
      if (!original || original.erasedPart !== proof.erasedPart) {
        originalsById.set(proof.id, proof);
      }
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
