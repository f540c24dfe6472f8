import {
  getElement,
  measureDistanceM,
  type HouseNumber,
  type LatLng,
} from '@tramo/domain';
import type {NumberedPoint} from './candidateQueries.ts';

/** Neighbors farther apart than this can be on two streets of the same name. */
const MAX_INTERPOLATION_SPAN_M = 1500;
const MAX_NEARBY_NUMBER_DIFFERENCE = 100;

export interface HouseLocation {
  method:
    | 'numberFound'
    | 'numberInterpolated'
    | 'numberNearby'
    | 'numberDistant'
    | 'numberOmitted';
  /** More than one where the source repeats the house number. */
  positions: LatLng[];
}

/** Interpolates between the nearest lower and higher numbers of `points`, which are sorted by nearness. */
function interpolatePosition(
  numberValue: number,
  points: NumberedPoint[],
): LatLng | null {
  const lower = points.find(point => point.numberValue < numberValue);
  const upper = points.find(point => point.numberValue > numberValue);
  if (
    !lower ||
    !upper ||
    measureDistanceM(lower, upper) > MAX_INTERPOLATION_SPAN_M
  ) {
    return null;
  }
  const fraction =
    (numberValue - lower.numberValue) / (upper.numberValue - lower.numberValue);
  return {
    lat: lower.lat + fraction * (upper.lat - lower.lat),
    lng: lower.lng + fraction * (upper.lng - lower.lng),
  };
}

/** Locates a house number among the `points` of one street, of which there is at least one. */
export function locateHouseNumber(
  houseNumber: HouseNumber | null,
  points: NumberedPoint[],
): HouseLocation {
  if (!houseNumber) {
    return {method: 'numberOmitted', positions: points};
  }

  const {numberValue, numberSuffix} = houseNumber;
  const matches = points.filter(
    point =>
      point.numberValue === numberValue && point.numberSuffix === numberSuffix,
  );
  if (matches.length > 0) {
    return {method: 'numberFound', positions: matches};
  }

  const neighbors = points.toSorted(
    (first, second) =>
      Math.abs(first.numberValue - numberValue) -
      Math.abs(second.numberValue - numberValue),
  );
  const sameSideNeighbors = neighbors.filter(
    point => point.numberValue % 2 === numberValue % 2,
  );
  const position =
    interpolatePosition(numberValue, sameSideNeighbors) ??
    interpolatePosition(numberValue, neighbors);
  if (position) {
    return {method: 'numberInterpolated', positions: [position]};
  }

  const nearest = getElement(neighbors, 0);
  const isNearby =
    Math.abs(nearest.numberValue - numberValue) <= MAX_NEARBY_NUMBER_DIFFERENCE;
  return {
    method: isNearby ? 'numberNearby' : 'numberDistant',
    positions: [nearest],
  };
}
