const DAY_SECONDS = 86_400;

/**
 * Builds a problem on a straight road with the depot at position 0, where travel takes a second for each unit.
 * Each stop has a `position`, and stops at one position share a location.
 */
export function buildLineProblem(stops, vehicles) {
  const positions = [...new Set([0, ...stops.map(stop => stop.position)])];
  return {
    stops: stops.map(({position, ...stop}) => ({
      locationIndex: positions.indexOf(position),
      serviceSeconds: 60,
      weightLb: 1,
      volumeFt3: 1,
      windowStartSeconds: 0,
      windowEndSeconds: DAY_SECONDS,
      ...stop,
    })),
    vehicles: vehicles.map(vehicle => ({
      startLocationIndex: 0,
      endLocationIndex: 0,
      shiftStartSeconds: 0,
      shiftEndSeconds: DAY_SECONDS,
      maxWeightLb: Infinity,
      maxVolumeFt3: Infinity,
      maxStopCount: Infinity,
      ...vehicle,
    })),
    travelSeconds: positions.flatMap(from =>
      positions.map(to => Math.abs(to - from)),
    ),
  };
}
