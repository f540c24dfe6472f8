import type {LinkedRoute, RouteNode} from '../model/linkedRoute.ts';
import {insertNode, type Solution} from '../model/solution.ts';
import {
  getBaseCost,
  getDetourLimitSeconds,
  getInsertionCost,
} from './insertionCost.ts';

interface Position {
  route: LinkedRoute;
  previous: RouteNode;
}

/** Tries every position of `routes`, and returns the cheapest feasible one. */
export function findCheapestPosition(
  solution: Solution,
  node: RouteNode,
  routes: LinkedRoute[],
): Position | null {
  let bestPosition: Position | null = null;
  let bestCost = Infinity;
  for (const route of routes) {
    const baseCost = getBaseCost(solution, node, route);
    if (baseCost >= bestCost) {
      continue;
    }
    for (
      let previous = route.start;
      previous !== route.end;
      previous = previous.next
    ) {
      const limitSeconds = getDetourLimitSeconds(solution, bestCost - baseCost);
      const cost = getInsertionCost(
        solution,
        node,
        route,
        previous,
        limitSeconds,
      );
      if (cost < bestCost) {
        bestPosition = {route, previous};
        bestCost = cost;
      }
    }
  }
  return bestPosition;
}

/** Leaves `node` unassigned if it fits in none of `routes`. */
export function insertAtCheapestPosition(
  solution: Solution,
  node: RouteNode,
  routes: LinkedRoute[],
): void {
  const position = findCheapestPosition(solution, node, routes);
  if (position) {
    insertNode(solution, node, position.route, position.previous);
  }
}

export function insertUnassignedNodes(solution: Solution): void {
  for (const node of solution.nodes) {
    if (!node.route) {
      insertAtCheapestPosition(solution, node, solution.routes);
    }
  }
}
