import type {LinkedRoute, RouteNode} from '../model/linkedRoute.ts';
import {insertNode, removeNode, type Solution} from '../model/solution.ts';

export interface Removal {
  node: RouteNode;
  route: LinkedRoute;
  previous: RouteNode;
}

/** Restores `solution` to its state before `removals`, which were followed by inserting `candidates` where they fit. */
export function undoIteration(
  solution: Solution,
  removals: Removal[],
  candidates: RouteNode[],
): void {
  for (const node of candidates) {
    if (node.route) {
      removeNode(solution, node, node.route);
    }
  }
  for (let index = removals.length - 1; index >= 0; index--) {
    const {node, route, previous} = removals[index]!;
    insertNode(solution, node, route, previous);
  }
}
