import {
  getProofEffects,
  getRouteHolder,
  groupBy,
  isStopActive,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ProofOutcome} from '@/shared/offline/createRouteCache';

function applyOutcome(
  route: Route,
  stop: Stop,
  {kind, at, isInReview, pickedBoxes = null, undeliveredBoxes}: ProofOutcome,
): Stop {
  const visitedAt = at ?? stop.visitedAt;
  if (isInReview) {
    return {...stop, visitedAt, hasProofInReview: true};
  }
  const isLateFailure = kind === 'failed' && stop.state !== 'pending';
  if (isLateFailure) {
    return stop;
  }
  const {stopState, boxes} = getProofEffects(
    {kind, pickedBoxes, undeliveredBoxes},
    stop.state,
    stop.shipment,
    getRouteHolder(route),
  );
  return {
    ...stop,
    visitedAt,
    state: stopState,
    shipment: {...stop.shipment, boxes},
  };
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
        (outcomesByStopId.get(stop.id) ?? []).reduce(
          (current, outcome) => applyOutcome(route, current, outcome),
          stop,
        ),
      )
      .filter(isStopActive),
  }));
}
