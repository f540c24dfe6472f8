import type {LinkedRoute, RouteNode} from '../model/linkedRoute.ts';
import {canRemoveNode, removeNode} from '../model/solution.ts';
import type {SearchState} from './searchState.ts';
import type {Removal} from './undoLog.ts';

const MEAN_REMOVAL_COUNT = 10;
const MAX_STRING_LENGTH = 10;
/** The share of strings that keep some visits in their middle. */
const SPLIT_PROBABILITY = 0.5;
/** The probability that a split string keeps one more visit. */
const SPLIT_GROWTH_PROBABILITY = 0.9;
/** A long route can pass the same location twice, and improves only if both passes lose a string. */
const SAME_ROUTE_PROBABILITY = 0.1;

function chooseKeptCount(maxCount: number, random: () => number): number {
  let keptCount = 0;
  let probability = SPLIT_PROBABILITY;
  while (keptCount < maxCount && random() < probability) {
    keptCount++;
    probability = SPLIT_GROWTH_PROBABILITY;
  }
  return keptCount;
}

/** Returns the first of `length` consecutive nodes of `route` that include `member`. */
function chooseStringStart(
  route: LinkedRoute,
  member: RouteNode,
  length: number,
  random: () => number,
): RouteNode {
  const precedingCount = Math.floor(random() * length);
  let first = member;
  let last = member;
  for (let count = 0; count < length - 1; count++) {
    if (
      last.next === route.end ||
      (count < precedingCount && first.previous !== route.start)
    ) {
      first = first.previous;
    } else {
      last = last.next;
    }
  }
  return first;
}

function removeString(
  {solution, random}: SearchState,
  route: LinkedRoute,
  member: RouteNode,
  maxLength: number,
  removals: Removal[],
): void {
  const removalCount =
    1 + Math.floor(random() * Math.min(maxLength, route.visitCount));
  const keptCount =
    removalCount > 1
      ? chooseKeptCount(route.visitCount - removalCount, random)
      : 0;
  const keptStart = 1 + Math.floor(random() * (removalCount - 1));
  const length = removalCount + keptCount;

  let node = chooseStringStart(route, member, length, random);
  for (let index = 0; index < length; index++) {
    const {previous, next} = node;
    const isKept = index >= keptStart && index < keptStart + keptCount;
    if (!isKept && canRemoveNode(solution, node, route)) {
      removeNode(solution, node, route);
      removals.push({node, route, previous});
    }
    node = next;
  }
}

/** Removes a few strings of consecutive visits near `center`, which frees time and capacity in adjacent routes. */
export function removeStrings(
  state: SearchState,
  center: RouteNode,
): Removal[] {
  const {solution, neighbors, random} = state;
  const maxLength = Math.min(MAX_STRING_LENGTH, state.meanVisitsPerRoute);
  const maxStringCount = (4 * MEAN_REMOVAL_COUNT) / (1 + maxLength) - 1;
  const stringCount = 1 + Math.floor(random() * maxStringCount);
  const {visitIndices} = neighbors[center.visitIndex]!;

  const removals: Removal[] = [];
  const changedRoutes: LinkedRoute[] = [];
  for (
    let rank = 0;
    rank <= visitIndices.length && changedRoutes.length < stringCount;
    rank++
  ) {
    const node = rank === 0 ? center : solution.nodes[visitIndices[rank - 1]!]!;
    const {route} = node;
    if (
      route &&
      (!changedRoutes.includes(route) || random() < SAME_ROUTE_PROBABILITY)
    ) {
      removeString(state, route, node, maxLength, removals);
      changedRoutes.push(route);
    }
  }
  return removals;
}
