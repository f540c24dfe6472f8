import type {LinkedRoute, RouteNode} from '../model/linkedRoute.ts';
import {insertNode} from '../model/solution.ts';
import {
  getBaseCost,
  getDetourLimitSeconds,
  getInsertionCost,
} from './insertionCost.ts';
import type {SearchState} from './searchState.ts';

/** Farther neighbors are tried only while no position is feasible. */
const INSERTION_NEIGHBOR_COUNT = 16;
/** Skipping a position at random varies the result of greedy insertion. */
const SKIP_PROBABILITY = 0.01;
/** The first and last legs of all routes are tried if the best detour costs more mean legs than this. */
const LONG_DETOUR_LEG_COUNT = 0.5;
/** The probability that they are tried after a shorter detour too. */
const TERMINAL_LEG_PROBABILITY = 0.02;

/** The cheapest position found so far for `node`. */
interface Insertion {
  readonly node: RouteNode;
  route: LinkedRoute | null;
  previous: RouteNode;
  cost: number;
  baseCost: number;
}

function tryPosition(
  {solution, random}: SearchState,
  best: Insertion,
  route: LinkedRoute,
  previous: RouteNode,
  baseCost: number,
): void {
  const limitSeconds = getDetourLimitSeconds(solution, best.cost - baseCost);
  const cost = getInsertionCost(
    solution,
    best.node,
    route,
    previous,
    limitSeconds,
  );
  if (cost < best.cost && random() >= SKIP_PROBABILITY) {
    best.route = route;
    best.previous = previous;
    best.cost = cost;
    best.baseCost = baseCost;
  }
}

function tryNeighborLegs(state: SearchState, best: Insertion): void {
  const {solution} = state;
  const {visitIndices, seconds} = state.neighbors[best.node.visitIndex]!;
  let route: LinkedRoute | null = null;
  let baseCost = 0;
  let triedCount = 0;
  for (
    let rank = 0;
    rank < visitIndices.length &&
    (triedCount < INSERTION_NEIGHBOR_COUNT || !best.route);
    rank++
  ) {
    const neighbor = solution.nodes[visitIndices[rank]!]!;
    if (!neighbor.route) {
      continue;
    }
    triedCount++;
    if (neighbor.route !== route) {
      route = neighbor.route;
      baseCost = getBaseCost(solution, best.node, route);
    }
    if (baseCost >= best.cost) {
      continue;
    }

    // Both new legs are at least as long as the one to the nearer end of the leg that they replace. That bound
    // rejects most positions without reading the matrix.
    const minLegSeconds =
      2 * seconds[rank]! -
      getDetourLimitSeconds(solution, best.cost - baseCost);
    if (neighbor.legSeconds > minLegSeconds) {
      tryPosition(state, best, route, neighbor, baseCost);
    }
    if (neighbor.previous.legSeconds > minLegSeconds) {
      tryPosition(state, best, route, neighbor.previous, baseCost);
    }
  }
}

/** These legs can pass a visit without ending near it, and an empty route has no other. */
function tryTerminalLegs(state: SearchState, best: Insertion): void {
  for (const route of state.solution.routes) {
    const baseCost = getBaseCost(state.solution, best.node, route);
    if (baseCost < best.cost) {
      tryPosition(state, best, route, route.start, baseCost);
      if (route.visitCount > 0) {
        tryPosition(state, best, route, route.end.previous, baseCost);
      }
    }
  }
}

/** Inserts `node` at the cheapest of its likely positions, or leaves it unassigned if none is feasible. */
export function insertNearNeighbors(state: SearchState, node: RouteNode): void {
  const best: Insertion = {
    node,
    route: null,
    previous: node,
    cost: Infinity,
    baseCost: 0,
  };
  tryNeighborLegs(state, best);
  if (
    best.cost - best.baseCost > LONG_DETOUR_LEG_COUNT * state.meanLegSeconds ||
    state.random() < TERMINAL_LEG_PROBABILITY
  ) {
    tryTerminalLegs(state, best);
  }
  if (best.route) {
    insertNode(state.solution, node, best.route, best.previous);
  }
}
