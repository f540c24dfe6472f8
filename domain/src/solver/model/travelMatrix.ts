import type {PlanningProblem} from '../planningProblem.ts';

export interface TravelMatrix {
  seconds: ArrayLike<number>;
  locationCount: number;
}

/** Throws unless `travelSeconds` is square and covers every location of the stops and the vehicles. */
export function createTravelMatrix({
  stops,
  vehicles,
  travelSeconds,
}: PlanningProblem): TravelMatrix {
  const locationCount = Math.round(Math.sqrt(travelSeconds.length));
  if (locationCount ** 2 !== travelSeconds.length) {
    throw new RangeError(
      `travelSeconds is not a square matrix: length=${travelSeconds.length}`,
    );
  }
  for (const index of [
    ...stops.map(stop => stop.locationIndex),
    ...vehicles.map(vehicle => vehicle.startLocationIndex),
    ...vehicles.map(vehicle => vehicle.endLocationIndex),
  ]) {
    if (!Number.isInteger(index) || index < 0 || index >= locationCount) {
      throw new RangeError(
        `Location is outside travelSeconds: locationIndex=${index}, locationCount=${locationCount}`,
      );
    }
  }
  return {seconds: travelSeconds, locationCount};
}

export function getTravelSeconds(
  matrix: TravelMatrix,
  fromIndex: number,
  toIndex: number,
): number {
  return matrix.seconds[fromIndex * matrix.locationCount + toIndex]!;
}
