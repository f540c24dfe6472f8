import {createSolution, listVisitRoutes} from './model/solution.ts';
import {createVisitProblem} from './model/visit.ts';
import type {PlanningProblem, PlanningResult} from './planningProblem.ts';
import {insertUnassignedNodes} from './search/insertExhaustively.ts';

/** Inserts each stop that the feasible `routes` lack at its cheapest feasible position, and lists those that have none. */
export function completeRoutes(
  problem: PlanningProblem,
  routes: number[][],
): PlanningResult {
  const solution = createSolution(createVisitProblem(problem), routes);
  insertUnassignedNodes(solution);
  return {
    routes: listVisitRoutes(solution),
    unassignedStopIndices: solution.nodes
      .filter(node => !node.route)
      .map(node => node.visitIndex),
  };
}
