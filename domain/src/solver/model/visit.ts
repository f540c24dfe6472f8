import type {
  PlanningProblem,
  PlanningStop,
  PlanningVehicle,
} from '../planningProblem.ts';
import {createTravelMatrix, type TravelMatrix} from './travelMatrix.ts';

/** What the search assigns as a unit: one stop, or several that were merged. */
export interface Visit extends Omit<PlanningStop, 'zoneId'> {
  stopIndices: number[];
}

export interface VisitProblem {
  visits: Visit[];
  vehicles: readonly PlanningVehicle[];
  matrix: TravelMatrix;
}

/** The visit indices of each vehicle, in order. */
export type VisitRoutes = number[][];

function createVisit(stop: PlanningStop, stopIndex: number): Visit {
  return {
    locationIndex: stop.locationIndex,
    serviceSeconds: stop.serviceSeconds,
    weightLb: stop.weightLb,
    volumeFt3: stop.volumeFt3,
    windowStartSeconds: stop.windowStartSeconds,
    windowEndSeconds: stop.windowEndSeconds,
    stopIndices: [stopIndex],
  };
}

/** Returns `problem` with one visit for each stop, at the same index. */
export function createVisitProblem(problem: PlanningProblem): VisitProblem {
  return {
    visits: problem.stops.map(createVisit),
    vehicles: problem.vehicles,
    matrix: createTravelMatrix(problem),
  };
}

/**
 * Returns a visit at the location of `first` that serves it, travels for `travelSeconds`, and serves `second`
 * without waiting. Its window has a negative length if no start time allows that.
 */
export function mergeVisits(
  first: Visit,
  second: Visit,
  travelSeconds: number,
): Visit {
  const offsetSeconds = first.serviceSeconds + travelSeconds;
  return {
    locationIndex: first.locationIndex,
    serviceSeconds: offsetSeconds + second.serviceSeconds,
    weightLb: first.weightLb + second.weightLb,
    volumeFt3: first.volumeFt3 + second.volumeFt3,
    windowStartSeconds: Math.max(
      first.windowStartSeconds,
      second.windowStartSeconds - offsetSeconds,
    ),
    windowEndSeconds: Math.min(
      first.windowEndSeconds,
      second.windowEndSeconds - offsetSeconds,
    ),
    stopIndices: [...first.stopIndices, ...second.stopIndices],
  };
}

export function getWindowLengthSeconds(
  visit: Pick<Visit, 'windowStartSeconds' | 'windowEndSeconds'>,
): number {
  return visit.windowEndSeconds - visit.windowStartSeconds;
}
