import {getScopedDriverId, type Stop} from '@tramo/domain';
import type {RequestContext} from '../../../platform/context.ts';
import {insertStopVersions, listChangedStops} from './stopVersionQueries.ts';

/** Call it with the stops of a response. It keeps what a driver is sent, because their proof can arrive after further edits. */
export async function recordShownStops(
  context: RequestContext,
  stops: Stop[],
): Promise<void> {
  if (getScopedDriverId(context.accessScope) === null) {
    return;
  }
  const openStops = stops.filter(
    ({state, dispatchedProofRules}) =>
      dispatchedProofRules && (state === 'pending' || state === 'failed'),
  );
  await insertStopVersions(context, await listChangedStops(context, openStops));
}
