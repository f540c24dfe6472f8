import {getElement} from '../common/collections.ts';
import {RouteNode, type LinkedRoute} from './model/linkedRoute.ts';
import {createSolution, type Solution} from './model/solution.ts';
import {createVisitProblem, type Visit} from './model/visit.ts';
import type {PlanningProblem, PlanningResult} from './planningProblem.ts';
import {findCheapestPosition} from './search/insertExhaustively.ts';

/** The limits that can leave a stop unassigned. */
export const PLANNING_LIMITS = [
  'weight',
  'volume',
  'stop_count',
  'shift',
  'time_window',
] as const;
export type PlanningLimit = (typeof PLANNING_LIMITS)[number];

/** Returns the limit that keeps `visit` out of `route`, or null if it fits. */
function findBlockingLimit(
  solution: Solution,
  route: LinkedRoute,
  visit: Visit,
): PlanningLimit | null {
  function hasPosition(candidate: Visit): boolean {
    return (
      findCheapestPosition(solution, new RouteNode(candidate, 0), [route]) !==
      null
    );
  }

  if (visit.weightLb > route.spareWeightLb) {
    return 'weight';
  }
  if (visit.volumeFt3 > route.spareVolumeFt3) {
    return 'volume';
  }
  if (route.spareStopCount < 1) {
    return 'stop_count';
  }
  if (hasPosition(visit)) {
    return null;
  }
  const {windowStartSeconds, windowEndSeconds} = route.start;
  return hasPosition({...visit, windowStartSeconds, windowEndSeconds})
    ? 'time_window'
    : 'shift';
}

function findMostFrequentLimit(
  limits: (PlanningLimit | null)[],
): PlanningLimit {
  function countVehicles(limit: PlanningLimit): number {
    return limits.filter(other => other === limit).length;
  }
  return PLANNING_LIMITS.reduce(
    (mostFrequent, limit) =>
      countVehicles(limit) > countVehicles(mostFrequent) ? limit : mostFrequent,
    'shift',
  );
}

/**
 * Returns the limit that keeps each unassigned stop out of most routes. The vehicles that could not take the stop
 * even when empty count only if there are no others.
 */
export function explainUnassignedStops(
  problem: PlanningProblem,
  {routes, unassignedStopIndices}: PlanningResult,
): {stopIndex: number; reason: PlanningLimit}[] {
  const visitProblem = createVisitProblem(problem);
  const emptySolution = createSolution(visitProblem, []);
  const solution = createSolution(visitProblem, routes);

  return unassignedStopIndices.map(stopIndex => {
    const visit = getElement(visitProblem.visits, stopIndex);
    const limitsWhenEmpty = emptySolution.routes.map(route =>
      findBlockingLimit(emptySolution, route, visit),
    );
    const limitsWhenLoaded = solution.routes
      .filter(route => limitsWhenEmpty[route.vehicleIndex] === null)
      .map(route => findBlockingLimit(solution, route, visit));
    return {
      stopIndex,
      reason: findMostFrequentLimit(
        limitsWhenLoaded.length > 0 ? limitsWhenLoaded : limitsWhenEmpty,
      ),
    };
  });
}
