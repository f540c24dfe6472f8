import {getElement} from '../../common/collections.ts';
import {findNeighbors, type Neighbors} from '../model/neighbors.ts';
import {
  getWindowLengthSeconds,
  mergeVisits,
  type Visit,
  type VisitProblem,
} from '../model/visit.ts';

const COARSEST_VISITS_PER_VEHICLE = 12;
/** The share by which a level has fewer visits than the one before. */
const TARGET_REDUCTION = 0.35;
const MIN_REDUCTION = 0.1;
const PARTNER_COUNT = 6;
/** The share of a vehicle's shift and limits that a merged visit may take. Larger ones pack badly. */
const MAX_VEHICLE_SHARE = 0.25;
/** A route passes a pair in the better direction, so the second visit adds less than the travel between them. */
const PAIR_DETOUR_FACTOR = 0.7;

/** The problem at one resolution. */
export interface Level extends VisitProblem {
  neighbors: Neighbors[];
  /** For each visit, the one or two visits of the next finer level in it. It is at the location of the first. */
  partIndices: number[][];
}

interface Pair {
  firstIndex: number;
  secondIndex: number;
  seconds: number;
}

function createLevel(problem: VisitProblem, partIndices: number[][]): Level {
  return {...problem, neighbors: findNeighbors(problem), partIndices};
}

function listPairsNearestFirst({neighbors}: Level): Pair[] {
  return neighbors
    .flatMap(({visitIndices, seconds}, firstIndex) =>
      Array.from(
        visitIndices.subarray(0, PARTNER_COUNT),
        (secondIndex, rank) => ({
          firstIndex,
          secondIndex,
          seconds: getElement(seconds, rank),
        }),
      ),
    )
    .sort((first, second) => first.seconds - second.seconds);
}

/** Returns null if the merged visit would be much harder to assign than its parts. */
function mergePair({visits, vehicles}: Level, pair: Pair): Visit | null {
  const first = getElement(visits, pair.firstIndex);
  const second = getElement(visits, pair.secondIndex);
  const merged = mergeVisits(
    first,
    second,
    Math.round(PAIR_DETOUR_FACTOR * pair.seconds),
  );
  const keepsHalfOfWindow =
    2 * getWindowLengthSeconds(merged) >=
    Math.max(
      0,
      Math.min(getWindowLengthSeconds(first), getWindowLengthSeconds(second)),
    );
  const isSmall = vehicles.some(
    vehicle =>
      merged.weightLb <= MAX_VEHICLE_SHARE * vehicle.maxWeightLb &&
      merged.volumeFt3 <= MAX_VEHICLE_SHARE * vehicle.maxVolumeFt3 &&
      merged.stopIndices.length <= MAX_VEHICLE_SHARE * vehicle.maxStopCount &&
      merged.serviceSeconds <=
        MAX_VEHICLE_SHARE *
          (vehicle.shiftEndSeconds - vehicle.shiftStartSeconds),
  );
  return keepsHalfOfWindow && isSmall ? merged : null;
}

/** Merges the nearest pairs of `level`. Returns null if it is coarse enough, or too few pairs can merge. */
function createCoarserLevel(level: Level): Level | null {
  const visitCount = level.visits.length;
  if (visitCount <= COARSEST_VISITS_PER_VEHICLE * level.vehicles.length) {
    return null;
  }
  const visits: Visit[] = [];
  const partIndices: number[][] = [];
  const unmergedIndices = new Set(level.visits.keys());
  for (const pair of listPairsNearestFirst(level)) {
    const pairIndices = [pair.firstIndex, pair.secondIndex];
    const merged =
      pairIndices.every(index => unmergedIndices.has(index)) &&
      mergePair(level, pair);
    if (merged) {
      visits.push(merged);
      partIndices.push(pairIndices);
      pairIndices.forEach(index => unmergedIndices.delete(index));
    }
    if (visits.length >= TARGET_REDUCTION * visitCount) {
      break;
    }
  }
  if (visits.length < MIN_REDUCTION * visitCount) {
    return null;
  }
  for (const index of unmergedIndices) {
    visits.push(getElement(level.visits, index));
    partIndices.push([index]);
  }
  return createLevel({...level, visits}, partIndices);
}

/**
 * Returns ever smaller approximations of `problem`, coarsest first and ending with `problem` itself. Moving one
 * visit of a coarse level moves a whole neighborhood, which moves of single stops rarely achieve.
 */
export function coarsenProblem(problem: VisitProblem): Level[] {
  const levels: Level[] = [];
  let level: Level | null = createLevel(problem, []);
  while (level) {
    levels.unshift(level);
    level = createCoarserLevel(level);
  }
  return levels;
}
