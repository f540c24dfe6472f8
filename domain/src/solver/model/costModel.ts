import type {LinkedRoute, RouteNode} from './linkedRoute.ts';
import {getWaitingSeconds} from './schedule.ts';

/** What a plan costs besides its travel. Every cost is in seconds of travel. */
export interface CostModel {
  /** The cost of a route that has a stop. A negative one rewards using every vehicle. */
  vehicleCost: number;
  /** The cost of a second of waiting, below 1. */
  waitingWeight: number;
  /** The cost of the square of a driver's work above `overworkStartSeconds`. */
  overworkWeight: number;
  overworkStartSeconds: number;
  /** The cost of giving a visit to a vehicle, at `[vehicleIndex][visitIndex]`. */
  assignmentCosts: Int32Array[] | null;
}

export const TRAVEL_ONLY_COSTS: CostModel = {
  vehicleCost: 0,
  waitingWeight: 0,
  overworkWeight: 0,
  overworkStartSeconds: 0,
  assignmentCosts: null,
};

export function getAssignmentCost(
  {assignmentCosts}: CostModel,
  route: LinkedRoute,
  node: RouteNode,
): number {
  return assignmentCosts
    ? assignmentCosts[route.vehicleIndex]![node.visitIndex]!
    : 0;
}

export function getOverworkCost(
  costs: CostModel,
  route: LinkedRoute,
  addedWorkSeconds: number,
): number {
  const excessSeconds =
    route.priorWorkSeconds +
    route.workSeconds +
    addedWorkSeconds -
    costs.overworkStartSeconds;
  return excessSeconds > 0
    ? costs.overworkWeight * excessSeconds * excessSeconds
    : 0;
}

/** Leaves out the assignment costs, which the solution sums as it changes. */
export function getRouteCost(costs: CostModel, route: LinkedRoute): number {
  return (
    route.travelSeconds +
    (route.visitCount > 0 ? costs.vehicleCost : 0) +
    (costs.waitingWeight > 0
      ? costs.waitingWeight * getWaitingSeconds(route)
      : 0) +
    getOverworkCost(costs, route, 0)
  );
}
