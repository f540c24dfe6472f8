import {getElement, groupBy} from '../../common/collections.ts';
import type {LatLng} from '../../common/geography.ts';
import {createGraph} from './createGraph.ts';
import {findNearestIndex} from './findNearestIndex.ts';
import {searchShortestPath} from './searchShortestPath.ts';

/** A count and not a time limit, so that every phone computes the same order. */
export const ROUTE_SEARCH_ITERATION_COUNT = 600;

export interface RouteProblem {
  stops: LatLng[];
  startIndex: number;
  returnPoint: LatLng;
}

/** Groups the indices of stops with equal coordinates. `startIndex` comes first overall, and `endIndex` last. */
function groupStopsByLocation(
  stops: LatLng[],
  startIndex: number,
  endIndex: number,
): number[][] {
  function getLocationKey(index: number): string {
    const {lat, lng} = getElement(stops, index);
    return `${lat},${lng}`;
  }

  const groups = groupBy(
    [...stops.keys()].filter(
      index => index !== startIndex && index !== endIndex,
    ),
    getLocationKey,
  );
  function removeGroupAt(index: number): number[] {
    const group = groups.get(getLocationKey(index)) ?? [];
    groups.delete(getLocationKey(index));
    return group;
  }

  const firstGroup = [startIndex, ...removeGroupAt(startIndex)];
  const lastGroup = [...removeGroupAt(endIndex), endIndex];
  return [firstGroup, ...groups.values(), lastGroup];
}

/** Returns stop indices. The first is `startIndex`; the last is the other stop nearest `returnPoint`. */
export function optimizeRoute(
  {stops, startIndex, returnPoint}: RouteProblem,
  iterationCount = ROUTE_SEARCH_ITERATION_COUNT,
): number[] {
  if (stops.length <= 1) {
    return [...stops.keys()];
  }
  const endIndex = findNearestIndex(stops, returnPoint, [startIndex]);
  const groups = groupStopsByLocation(stops, startIndex, endIndex);
  const graph = createGraph(
    groups.map(group => getElement(stops, getElement(group, 0))),
  );
  const {nodes} = searchShortestPath(graph, iterationCount);
  return [...nodes].flatMap(node => getElement(groups, node));
}
