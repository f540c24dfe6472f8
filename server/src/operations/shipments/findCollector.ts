import {getRouteHolder, type BoxHolder} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {findAppliedSuccess} from '../proofs/proofQueries.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';

/** Returns the driver and the route of a pickup's applied proof, or null without one. */
export async function findCollector(
  scope: CompanyScope,
  shipmentId: string,
): Promise<BoxHolder | null> {
  const proof = await findAppliedSuccess(scope, shipmentId);
  return proof
    ? getRouteHolder(await getRouteSummary(scope, proof.routeId))
    : null;
}
