import {measureDistanceM, type LatLng} from '../../common/geography.ts';

/** Returns the index of the point nearest `target`, outside `excludedIndices`. A tie gives the lowest index. */
export function findNearestIndex(
  points: readonly LatLng[],
  target: LatLng,
  excludedIndices: readonly number[] = [],
): number {
  const distances = points.map((point, index) =>
    excludedIndices.includes(index)
      ? Infinity
      : measureDistanceM(point, target),
  );
  return distances.indexOf(Math.min(...distances));
}
