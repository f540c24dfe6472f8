import {
  getStopStateAfterProof,
  groupBy,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ProofOutcome} from '@/shared/offline/createRouteCache';

function applyOutcome(stop: Stop, {kind, at, isInReview}: ProofOutcome): Stop {
  const visitedAt = at ?? stop.visitedAt;
  if (isInReview) {
    return {...stop, visitedAt, hasProofInReview: true};
  }
  const isLateFailure = kind === 'failed' && stop.state !== 'pending';
  return isLateFailure
    ? stop
    : {...stop, visitedAt, state: getStopStateAfterProof(kind)};
}

/** Applies `outcomes`, oldest first, and leaves out the stops that are no longer the driver's. */
export function applyProofOutcomes(
  routes: Route[],
  outcomes: ProofOutcome[],
): Route[] {
  const outcomesByStopId = groupBy(outcomes, outcome => outcome.stopId);

  return routes.map(route => ({
    ...route,
    stops: route.stops
      .map(stop =>
        (outcomesByStopId.get(stop.id) ?? []).reduce(applyOutcome, stop),
      )
      .filter(({state}) => state !== 'transferred' && state !== 'canceled'),
  }));
}
