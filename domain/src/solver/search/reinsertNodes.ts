import type {RouteNode} from '../model/linkedRoute.ts';
import {insertAtCheapestPositions} from './insertExhaustively.ts';
import {insertNearNeighbors} from './insertNearNeighbors.ts';
import type {SearchState} from './searchState.ts';
import {sortForInsertion} from './sortForInsertion.ts';

/** A new route can be the cheapest for several visits together, but hardly ever for the first of them. */
const NEW_ROUTE_PROBABILITY = 0.03;

function startRandomEmptyRoute(
  {solution, random}: SearchState,
  node: RouteNode,
): void {
  const emptyRoutes = solution.routes.filter(route => route.visitCount === 0);
  const route = emptyRoutes[Math.floor(random() * emptyRoutes.length)];
  if (route) {
    insertAtCheapestPositions(solution, [node], [route]);
  }
}

/** Inserts `nodes` one by one, each where it costs least. Those that fit nowhere stay unassigned. */
export function reinsertNodes(state: SearchState, nodes: RouteNode[]): void {
  sortForInsertion(state, nodes);
  if (nodes[0] && state.random() < NEW_ROUTE_PROBABILITY) {
    startRandomEmptyRoute(state, nodes[0]);
  }
  for (const node of nodes) {
    if (!node.route) {
      insertNearNeighbors(state, node);
    }
  }
}
