import {getElement} from '../../common/collections.ts';
import {measureDistanceM, type LatLng} from '../../common/geography.ts';
import {findNearestIndex} from './findNearestIndex.ts';

const MIN_GAIN_M = 0.001;

export interface RouteProblem {
  stops: LatLng[];
  startIndex: number;
  returnPoint: LatLng;
}

/** Returns stop indices. The first is `startIndex`; the last is the other stop nearest `returnPoint`. */
export function optimizeRoute({
  stops,
  startIndex,
  returnPoint,
}: RouteProblem): number[] {
  if (stops.length <= 1) {
    return stops.map((_, index) => index);
  }
  const endIndex = findNearestIndex(stops, returnPoint, [startIndex]);
  const order = buildNearestNeighborOrder(stops, startIndex, endIndex);
  improveWithTwoOpt(stops, order);
  return order;
}

function buildNearestNeighborOrder(
  stops: LatLng[],
  startIndex: number,
  endIndex: number,
): number[] {
  const order = [startIndex];
  while (order.length < stops.length - 1) {
    const lastStop = getElement(stops, getElement(order, order.length - 1));
    order.push(findNearestIndex(stops, lastStop, [...order, endIndex]));
  }
  return [...order, endIndex];
}

/** Reverses inner segments of `order` in place until no reversal shortens the path. */
function improveWithTwoOpt(stops: LatLng[], order: number[]): void {
  function measureEdgeM(from: number, to: number): number {
    return measureDistanceM(
      getElement(stops, getElement(order, from)),
      getElement(stops, getElement(order, to)),
    );
  }

  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 1; first < order.length - 2; first++) {
      for (let last = first + 1; last < order.length - 1; last++) {
        const removedM =
          measureEdgeM(first - 1, first) + measureEdgeM(last, last + 1);
        const addedM =
          measureEdgeM(first - 1, last) + measureEdgeM(first, last + 1);
        if (removedM - addedM > MIN_GAIN_M) {
          order.splice(
            first,
            last - first + 1,
            ...order.slice(first, last + 1).reverse(),
          );
          hasImproved = true;
        }
      }
    }
  }
}
