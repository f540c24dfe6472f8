import type {LinkedRoute, RouteNode} from '../model/linkedRoute.ts';
import {insertNode, type Solution} from '../model/solution.ts';
import {getWindowLengthSeconds} from '../model/visit.ts';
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

/** Inserts the narrowest windows first, before other visits take their time. What fits in none of `routes` stays unassigned. */
export function insertAtCheapestPositions(
  solution: Solution,
  nodes: RouteNode[],
  routes: LinkedRoute[],
): void {
  const sortedNodes = [...nodes].sort(
    (first, second) =>
      getWindowLengthSeconds(first) - getWindowLengthSeconds(second),
  );
  for (const node of sortedNodes) {
    const position = findCheapestPosition(solution, node, routes);
    if (position) {
      insertNode(solution, node, position.route, position.previous);
    }
  }
}

export function insertUnassignedNodes(solution: Solution): void {
  const nodes = solution.nodes.filter(node => !node.route);
  insertAtCheapestPositions(solution, nodes, solution.routes);
}
