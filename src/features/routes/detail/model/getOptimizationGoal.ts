import {measureStopsLengthM, type Stop} from '@tramo/domain';

/** Returns `distance`, or the constraint that made `finalOrder` longer than `formerOrder`. `shortestOrder` ignores windows. */
export function getOptimizationGoal(
  formerOrder: Stop[],
  shortestOrder: Stop[],
  finalOrder: Stop[],
): 'distance' | 'windows' | 'fixedEnds' {
  const finalLengthM = measureStopsLengthM(finalOrder);
  if (finalLengthM <= measureStopsLengthM(formerOrder)) {
    return 'distance';
  }
  return finalLengthM > measureStopsLengthM(shortestOrder)
    ? 'windows'
    : 'fixedEnds';
}
