import {completeRoutes} from '../../solver/completeRoutes.ts';
import type {PlanningProblem} from '../../solver/planningProblem.ts';
import {planRoutes} from '../../solver/planRoutes.ts';

/** A count and not a time limit, so that every phone computes the same order. */
const ITERATIONS_PER_STOP = 25;
const MIN_ITERATION_COUNT = 1000;

/** Orders every stop of a problem with one unlimited vehicle, with as few late stops as it can. */
export function planSingleRoute(problem: PlanningProblem): number[] {
  const {routes, unassignedStopIndices} = planRoutes(problem, {
    // For one vehicle, an objective only avoids waiting and visits a location once.
    objective: 'even_workload',
    iterationLimit: Math.max(
      MIN_ITERATION_COUNT,
      ITERATIONS_PER_STOP * problem.stops.length,
    ),
  });

  // A stop that cannot be on time goes where it costs least and makes no other late.
  const stops = problem.stops.map((stop, index) =>
    unassignedStopIndices.includes(index)
      ? {...stop, windowEndSeconds: Infinity}
      : stop,
  );
  return completeRoutes({...problem, stops}, routes).routes.flat();
}
