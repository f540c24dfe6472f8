import {assertPermission} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {isStopOfDriver} from '../routes/stops/stopQueries.ts';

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
