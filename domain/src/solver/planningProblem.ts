export interface PlanningStop {
  /** Under an objective, the stops of one location are visited together. */
  locationIndex: number;
  serviceSeconds: number;
  weightLb: number;
  volumeFt3: number;
  /** Service starts within the window, bounds included. An early vehicle waits. */
  windowStartSeconds: number;
  windowEndSeconds: number;
  zoneId?: string | null;
}

/** A limit of `Infinity` is no limit. */
export interface PlanningVehicle {
  startLocationIndex: number;
  endLocationIndex: number;
  shiftStartSeconds: number;
  /** The latest arrival at the end location. */
  shiftEndSeconds: number;
  maxWeightLb: number;
  maxVolumeFt3: number;
  maxStopCount: number;
  /** The driver's own zones. */
  zoneIds?: readonly string[];
  /** The work on other routes of the day, which `even_workload` counts. It does not shorten the shift. */
  priorWorkSeconds?: number;
}

export interface PlanningProblem {
  stops: readonly PlanningStop[];
  vehicles: readonly PlanningVehicle[];
  /** Whole seconds at `[fromIndex * locationCount + toIndex]`. The matrix need not be symmetric or metric. */
  travelSeconds: ArrayLike<number>;
}

export const PLANNING_OBJECTIVES = ['even_workload', 'fewest_drivers'] as const;
export type PlanningObjective = (typeof PLANNING_OBJECTIVES)[number];

/** At least one limit is required, and the search ends at the first that it reaches. */
export interface PlanningOptions {
  timeLimitMs?: number;
  /** Without `timeLimitMs`, the same problem and seed always give the same result. */
  iterationLimit?: number;
  seed?: number;
  /**
   * Either objective also avoids waiting, keeps drivers in their own zones, keeps routes compact and visits a
   * location once. Without one, only travel is minimized.
   */
  objective?: PlanningObjective;
}

export interface PlanningResult {
  /** The stop indices of each vehicle, in visit order. */
  routes: number[][];
  unassignedStopIndices: number[];
}
