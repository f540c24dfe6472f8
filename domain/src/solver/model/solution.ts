import {getElement, sumBy} from '../../common/collections.ts';
import {
  getAssignmentCost,
  getRouteCost,
  TRAVEL_ONLY_COSTS,
  type CostModel,
} from './costModel.ts';
import {
  createEmptyRoute,
  listVisitIndices,
  RouteNode,
  type LinkedRoute,
} from './linkedRoute.ts';
import {
  clearNodeSchedule,
  getDepartureSeconds,
  initializeSchedule,
  invalidateSchedule,
  isArrivalFeasible,
} from './schedule.ts';
import {getTravelSeconds, type TravelMatrix} from './travelMatrix.ts';
import type {VisitProblem, VisitRoutes} from './visit.ts';

/** Routes that are changed in place. The search checks each change first, so they never break a limit. */
export interface Solution {
  readonly matrix: TravelMatrix;
  readonly costs: CostModel;
  /** One for each visit, assigned or not. */
  readonly nodes: RouteNode[];
  readonly routes: LinkedRoute[];
  unassignedStopCount: number;
  assignmentCost: number;
}

function getLegSeconds(
  matrix: TravelMatrix,
  route: LinkedRoute,
  from: RouteNode,
  to: RouteNode,
): number {
  return from === route.start && to === route.end
    ? 0
    : getTravelSeconds(matrix, from.locationIndex, to.locationIndex);
}

function connectNodes(
  matrix: TravelMatrix,
  route: LinkedRoute,
  from: RouteNode,
  to: RouteNode,
): void {
  from.next = to;
  to.previous = from;
  from.legSeconds = getLegSeconds(matrix, route, from, to);
}

export function insertNode(
  solution: Solution,
  node: RouteNode,
  route: LinkedRoute,
  previous: RouteNode,
): void {
  const {next, legSeconds: directSeconds} = previous;
  invalidateSchedule(previous, next);
  clearNodeSchedule(node);
  connectNodes(solution.matrix, route, previous, node);
  connectNodes(solution.matrix, route, node, next);
  const detourSeconds = previous.legSeconds + node.legSeconds - directSeconds;

  node.route = route;
  route.lastChangedNode = previous;
  route.visitCount++;
  route.travelSeconds += detourSeconds;
  route.workSeconds += detourSeconds + node.serviceSeconds;
  route.spareWeightLb -= node.weightLb;
  route.spareVolumeFt3 -= node.volumeFt3;
  route.spareStopCount -= node.stopCount;
  solution.unassignedStopCount -= node.stopCount;
  solution.assignmentCost += getAssignmentCost(solution.costs, route, node);
}

/** A removal can make a route late, because a direct leg may take longer than two. */
export function canRemoveNode(
  {matrix}: Solution,
  node: RouteNode,
  route: LinkedRoute,
): boolean {
  const {previous, next} = node;
  const directSeconds = getLegSeconds(matrix, route, previous, next);
  return (
    directSeconds <=
      previous.legSeconds + node.serviceSeconds + node.legSeconds ||
    isArrivalFeasible(next, getDepartureSeconds(previous) + directSeconds)
  );
}

export function removeNode(
  solution: Solution,
  node: RouteNode,
  route: LinkedRoute,
): void {
  const {previous, next} = node;
  const indirectSeconds = previous.legSeconds + node.legSeconds;
  invalidateSchedule(previous, next);
  connectNodes(solution.matrix, route, previous, next);
  const detourSeconds = indirectSeconds - previous.legSeconds;

  node.route = null;
  route.lastChangedNode = previous;
  route.visitCount--;
  route.travelSeconds -= detourSeconds;
  route.workSeconds -= detourSeconds + node.serviceSeconds;
  route.spareWeightLb += node.weightLb;
  route.spareVolumeFt3 += node.volumeFt3;
  route.spareStopCount += node.stopCount;
  solution.unassignedStopCount += node.stopCount;
  solution.assignmentCost -= getAssignmentCost(solution.costs, route, node);
}

/** `visitRoutes` must be feasible. The visits that it lacks are unassigned. */
export function createSolution(
  {visits, vehicles, matrix}: VisitProblem,
  visitRoutes: VisitRoutes,
  costs = TRAVEL_ONLY_COSTS,
): Solution {
  const solution = {
    matrix,
    costs,
    nodes: visits.map((visit, index) => new RouteNode(visit, index)),
    routes: vehicles.map(createEmptyRoute),
    unassignedStopCount: sumBy(visits, visit => visit.stopIndices.length),
    assignmentCost: 0,
  };
  for (const route of solution.routes) {
    initializeSchedule(route);
    for (const visitIndex of visitRoutes[route.vehicleIndex] ?? []) {
      const node = getElement(solution.nodes, visitIndex);
      insertNode(solution, node, route, route.end.previous);
    }
  }
  return solution;
}

export function listVisitRoutes({routes}: Solution): VisitRoutes {
  return routes.map(listVisitIndices);
}

/** Leaves out the unassigned stops. */
export function getSolutionCost(solution: Solution): number {
  let cost = solution.assignmentCost;
  for (const route of solution.routes) {
    cost += getRouteCost(solution.costs, route);
  }
  return cost;
}
