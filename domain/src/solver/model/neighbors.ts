import {getTravelSeconds, type TravelMatrix} from './travelMatrix.ts';
import type {VisitProblem} from './visit.ts';

const NEIGHBOR_COUNT = 64;

/** The visits nearest to one visit, nearest first. */
export interface Neighbors {
  visitIndices: Int32Array;
  /** The travel between the visit and each neighbor, in the faster direction. */
  seconds: Int32Array;
}

/** Keeps the nearest by insertion sort, which rejects most visits with one comparison. */
function findVisitNeighbors(
  matrix: TravelMatrix,
  locationIndices: Int32Array,
  visitIndex: number,
): Neighbors {
  const visitCount = locationIndices.length;
  const neighborCount = Math.min(NEIGHBOR_COUNT, visitCount - 1);
  const visitIndices = new Int32Array(neighborCount);
  const seconds = new Int32Array(neighborCount);
  const origin = locationIndices[visitIndex]!;

  // Starting after the visit itself gives the many visits of one location different neighbors.
  for (let offset = 1; offset < visitCount; offset++) {
    const otherIndex = (visitIndex + offset) % visitCount;
    const otherSeconds = getTravelSeconds(
      matrix,
      origin,
      locationIndices[otherIndex]!,
    );
    let rank = Math.min(offset, neighborCount) - 1;
    if (offset > neighborCount && otherSeconds >= seconds[rank]!) {
      continue;
    }
    for (; rank > 0 && seconds[rank - 1]! > otherSeconds; rank--) {
      seconds[rank] = seconds[rank - 1]!;
      visitIndices[rank] = visitIndices[rank - 1]!;
    }
    seconds[rank] = otherSeconds;
    visitIndices[rank] = otherIndex;
  }

  visitIndices.forEach((otherIndex, rank) => {
    const returnSeconds = getTravelSeconds(
      matrix,
      locationIndices[otherIndex]!,
      origin,
    );
    seconds[rank] = Math.min(seconds[rank]!, returnSeconds);
  });
  return {visitIndices, seconds};
}

export function findNeighbors({visits, matrix}: VisitProblem): Neighbors[] {
  const locationIndices = Int32Array.from(visits, visit => visit.locationIndex);
  return visits.map((_, visitIndex) =>
    findVisitNeighbors(matrix, locationIndices, visitIndex),
  );
}
