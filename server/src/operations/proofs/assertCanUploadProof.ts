import {assertPermission} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {isStopOfDriver} from '../routes/stops/stopQueries.ts';
import {isProofOfDriver} from './proofQueries.ts';

/** A former driver's phone can still hold proofs of their routes. */
export async function assertCanUploadProof(
  context: RequestContext,
  stopId: string,
): Promise<void> {
  const {id, role} = context.actor;
  if (!(await isStopOfDriver(context, stopId, id))) {
    assertPermission(role, 'recordProof');
  }
}

/** A former driver's phone can still hold undos of their proofs. */
export async function assertCanUploadUndo(
  context: RequestContext,
  proofId: string,
): Promise<void> {
  const {id, role} = context.actor;
  if (!(await isProofOfDriver(context, proofId, id))) {
    assertPermission(role, 'recordProof');
  }
}
