import {getElement, groupBy} from '../../common/collections.ts';
import type {LatLng} from '../../common/geography.ts';
import {createGraph} from './createGraph.ts';
import {findNearestIndex} from './findNearestIndex.ts';
import {searchShortestPath} from './searchShortestPath.ts';

/** A count and not a time limit, so that every phone computes the same order. */
export const ROUTE_SEARCH_ITERATION_COUNT = 900;

export interface RouteProblem {
  stops: LatLng[];
  startIndex: number;
  returnPoint: LatLng;
}

function getLocationKey(stops: LatLng[], index: number): string {
  const {lat, lng} = getElement(stops, index);
  return `${lat},${lng}`;
}

/** Groups the indices of stops with equal coordinates. `startIndex` comes first overall, and `endIndex` last. */
function groupStopsByLocation(
  stops: LatLng[],
  startIndex: number,
  endIndex: number,
): number[][] {
  const groups = groupBy(
    [...stops.keys()].filter(
      index => index !== startIndex && index !== endIndex,
    ),
    index => getLocationKey(stops, index),
  );
  function removeGroupAt(index: number): number[] {
    const group = groups.get(getLocationKey(stops, index)) ?? [];
    groups.delete(getLocationKey(stops, index));
    return group;
  }

  const firstGroup = [startIndex, ...removeGroupAt(startIndex)];
  const lastGroup = [...removeGroupAt(endIndex), endIndex];
  return [firstGroup, ...groups.values(), lastGroup];
}

/** Returns the stop nearest `returnPoint` that is not at the start's location, or any other stop if all are there. */
function findEndIndex({stops, startIndex, returnPoint}: RouteProblem): number {
  const startKey = getLocationKey(stops, startIndex);
  const startIndices = [...stops.keys()].filter(
    index => getLocationKey(stops, index) === startKey,
  );
  return findNearestIndex(
    stops,
    returnPoint,
    startIndices.length < stops.length ? startIndices : [startIndex],
  );
}

/** Returns stop indices. The first is `startIndex`; the last is at the other location nearest `returnPoint`. */
export function optimizeRoute(
  problem: RouteProblem,
  iterationCount = ROUTE_SEARCH_ITERATION_COUNT,
): number[] {
  const {stops, startIndex} = problem;
  if (stops.length <= 1) {
    return [...stops.keys()];
  }
  const groups = groupStopsByLocation(stops, startIndex, findEndIndex(problem));
  const graph = createGraph(
    groups.map(group => getElement(stops, getElement(group, 0))),
  );
  const {nodes} = searchShortestPath(graph, iterationCount);
  return [...nodes].flatMap(node => getElement(groups, node));
}
