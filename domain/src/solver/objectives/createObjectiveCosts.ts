import {sumBy} from '../../common/collections.ts';
import type {CostModel} from '../model/costModel.ts';
import {createSolution} from '../model/solution.ts';
import type {VisitProblem, VisitRoutes} from '../model/visit.ts';
import type {PlanningObjective, PlanningStop} from '../planningProblem.ts';
import {insertUnassignedNodes} from '../search/insertExhaustively.ts';
import {createAssignmentCosts} from './createAssignmentCosts.ts';

const WAITING_WEIGHT = 0.2;
/** A whole day, which is more than any travel that using or freeing a driver could save. */
const DRIVER_COST = 86_400;
/** Divided by the mean work, so that a short day is evened out as much as a long one. */
const OVERWORK_FACTOR = 2.5;
/** Overwork starts a little below the mean. Otherwise one short route among many would cost almost nothing. */
const OVERWORK_START_SHARE = 0.9;

function estimateMeanWorkSeconds(
  problem: VisitProblem,
  routes: VisitRoutes,
): number {
  const solution = createSolution(problem, routes);
  insertUnassignedNodes(solution);
  const workSeconds = sumBy(
    solution.routes,
    route => route.priorWorkSeconds + route.workSeconds,
  );
  return Math.max(1, Math.round(workSeconds / solution.routes.length));
}

/** Returns the costs of `objective`. The mean work and the routes' centers are estimated from `routes`. */
export function createObjectiveCosts(
  objective: PlanningObjective,
  stops: readonly PlanningStop[],
  problem: VisitProblem,
  routes: VisitRoutes,
): CostModel {
  const isEven = objective === 'even_workload';
  const meanWorkSeconds = isEven ? estimateMeanWorkSeconds(problem, routes) : 0;
  return {
    vehicleCost: isEven ? -DRIVER_COST : DRIVER_COST,
    waitingWeight: WAITING_WEIGHT,
    overworkWeight: isEven ? OVERWORK_FACTOR / meanWorkSeconds : 0,
    overworkStartSeconds: Math.round(OVERWORK_START_SHARE * meanWorkSeconds),
    assignmentCosts: createAssignmentCosts(stops, problem, routes),
  };
}
