import {
  getAssignmentCost,
  getOverworkCost,
  type CostModel,
} from '../model/costModel.ts';
import {
  hasCapacityFor,
  type LinkedRoute,
  type RouteNode,
} from '../model/linkedRoute.ts';
import {
  getDepartureSeconds,
  getFinishSeconds,
  getWaitingSeconds,
  isArrivalFeasible,
} from '../model/schedule.ts';
import type {Solution} from '../model/solution.ts';
import {getTravelSeconds} from '../model/travelMatrix.ts';

/** Returns what `route` costs more with `node`, plus a constant of the node, which no comparison of positions sees. */
function getAddedCost(
  costs: CostModel,
  node: RouteNode,
  route: LinkedRoute,
  detourSeconds: number,
  finishDelaySeconds: number,
): number {
  return (
    detourSeconds +
    costs.waitingWeight * (finishDelaySeconds - detourSeconds) +
    getAssignmentCost(costs, route, node) +
    (route.visitCount === 0 ? costs.vehicleCost : 0) +
    getOverworkCost(costs, route, detourSeconds + node.serviceSeconds) -
    getOverworkCost(costs, route, 0)
  );
}

/** Returns the cost of adding `node` to `route` without a detour, or `Infinity` if the route has no capacity for it. */
export function getBaseCost(
  {costs}: Solution,
  node: RouteNode,
  route: LinkedRoute,
): number {
  if (!hasCapacityFor(route, node)) {
    return Infinity;
  }
  const finishDelaySeconds =
    costs.waitingWeight > 0
      ? Math.max(0, node.serviceSeconds - getWaitingSeconds(route))
      : 0;
  return getAddedCost(costs, node, route, 0, finishDelaySeconds);
}

/** Returns the detour that adds at least `extraCost` to the base cost, even if all of it replaces waiting. */
export function getDetourLimitSeconds(
  {costs}: Solution,
  extraCost: number,
): number {
  return extraCost / (1 - costs.waitingWeight);
}

/** Returns the cost of inserting `node` after `previous`, or `Infinity` if that breaks a window, the shift or the limit. */
export function getInsertionCost(
  {matrix, costs}: Solution,
  node: RouteNode,
  route: LinkedRoute,
  previous: RouteNode,
  detourLimitSeconds: number,
): number {
  const {next} = previous;
  const inboundSeconds = getTravelSeconds(
    matrix,
    previous.locationIndex,
    node.locationIndex,
  );
  const outboundSeconds = getTravelSeconds(
    matrix,
    node.locationIndex,
    next.locationIndex,
  );
  const detourSeconds = inboundSeconds + outboundSeconds - previous.legSeconds;
  if (
    detourSeconds >= detourLimitSeconds ||
    route.workSeconds + detourSeconds + node.serviceSeconds > route.shiftSeconds
  ) {
    return Infinity;
  }

  const departureSeconds = getDepartureSeconds(previous);
  const serviceStartSeconds = Math.max(
    departureSeconds + inboundSeconds,
    node.windowStartSeconds,
  );
  const nextArrivalSeconds =
    serviceStartSeconds + node.serviceSeconds + outboundSeconds;
  if (
    serviceStartSeconds > node.windowEndSeconds ||
    !isArrivalFeasible(next, nextArrivalSeconds)
  ) {
    return Infinity;
  }

  const finishDelaySeconds =
    getFinishSeconds(next, nextArrivalSeconds) -
    getFinishSeconds(next, departureSeconds + previous.legSeconds);
  return getAddedCost(costs, node, route, detourSeconds, finishDelaySeconds);
}
