import type {RouteNode} from '../model/linkedRoute.ts';
import {getTravelSeconds} from '../model/travelMatrix.ts';
import {getWindowLengthSeconds} from '../model/visit.ts';
import type {SearchState} from './searchState.ts';

type GetSortKey = (node: RouteNode, state: SearchState) => number;

function getDepotSeconds(node: RouteNode, {solution}: SearchState): number {
  const depot = solution.routes[0]!.start;
  return getTravelSeconds(
    solution.matrix,
    depot.locationIndex,
    node.locationIndex,
  );
}

/** The lowest key goes first. */
const INSERTION_ORDERS: {frequency: number; getKey: GetSortKey}[] = [
  {frequency: 4, getKey: (_, {random}) => random()},
  {frequency: 3, getKey: node => -node.weightLb},
  {frequency: 2, getKey: (node, state) => -getDepotSeconds(node, state)},
  {frequency: 1, getKey: getDepotSeconds},
  {
    frequency: 2,
    getKey: getWindowLengthSeconds,
  },
];
const SORT_KEYS = INSERTION_ORDERS.flatMap(({frequency, getKey}) =>
  Array.from({length: frequency}, () => getKey),
);

/** Sorts `nodes` in place by a randomly chosen order, with ties in random order. They are few, so it is an insertion sort. */
export function sortForInsertion(state: SearchState, nodes: RouteNode[]): void {
  const {random} = state;
  const getKey = SORT_KEYS[Math.floor(random() * SORT_KEYS.length)]!;
  const keys: number[] = [];
  for (let count = 0; count < nodes.length; count++) {
    const node = nodes[count]!;
    const key = getKey(node, state) + random();
    let index = count;
    for (; index > 0 && keys[index - 1]! > key; index--) {
      keys[index] = keys[index - 1]!;
      nodes[index] = nodes[index - 1]!;
    }
    keys[index] = key;
    nodes[index] = node;
  }
}
