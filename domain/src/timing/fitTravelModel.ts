import {getElement, groupBy, sumBy} from '../common/collections.ts';
import {measureDistanceM, type LatLng} from '../common/geography.ts';
import {
  DEFAULT_TRAVEL_MODEL,
  DISTANCE_EXPONENT,
  type TravelModel,
} from './travelModel.ts';

const MIN_LEG_COUNT = 100;
const MAX_LEG_SECONDS = 2 * 60 * 60;
const FITTING_ROUND_COUNT = 3;
/** A leg that differs from the model by more than this factor held a break, or had a proof that was saved afterwards. */
const MAX_DURATION_RATIO = 3;
/** Keeps the factor near its default when the legs are too alike in length to separate travel from time at the stop. */
const DEFAULT_FACTOR_WEIGHT = 2500;
const TRAVEL_FACTOR_RANGE = {min: 0.3, max: 5};
const STOP_SECONDS_RANGE = {min: 20, max: 3600};

export interface TimedPosition extends LatLng {
  driverId: string;
  timeMs: number;
}

/** From one proof to the driver's next, so it spans the travel and the time at the second stop. */
interface Leg {
  /** `meters ** DISTANCE_EXPONENT`, in which the model is linear. */
  scaledDistance: number;
  seconds: number;
}

function listLegs(positions: TimedPosition[]): Leg[] {
  const sortedPositions = [...positions].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
  const legs = sortedPositions.slice(1).map((position, index) => {
    const previous = getElement(sortedPositions, index);
    return {
      scaledDistance: measureDistanceM(previous, position) ** DISTANCE_EXPONENT,
      seconds: (position.timeMs - previous.timeMs) / 1000,
    };
  });
  // The proofs of one visit follow each other at once, and those of two trips after hours.
  return legs.filter(
    leg =>
      leg.seconds >= STOP_SECONDS_RANGE.min && leg.seconds <= MAX_LEG_SECONDS,
  );
}

function getDurationRatio(leg: Leg, model: TravelModel): number {
  return (
    leg.seconds / (model.travelFactor * leg.scaledDistance + model.stopSeconds)
  );
}

/** Compares with the median ratio, so that a `model` that is too fast or too slow throughout rejects no usual leg. */
function omitOutliers(legs: Leg[], model: TravelModel): Leg[] {
  const ratios = legs
    .map(leg => getDurationRatio(leg, model))
    .sort((first, second) => first - second);
  const medianRatio = getElement(ratios, Math.floor(ratios.length / 2));
  return legs.filter(leg => {
    const ratio = getDurationRatio(leg, model) / medianRatio;
    return ratio <= MAX_DURATION_RATIO && ratio >= 1 / MAX_DURATION_RATIO;
  });
}

function clampValue(
  value: number,
  {min, max}: {min: number; max: number},
): number {
  return Math.min(max, Math.max(min, value));
}

function fitLeastSquares(legs: Leg[]): TravelModel {
  const meanDistance = sumBy(legs, leg => leg.scaledDistance) / legs.length;
  const meanSeconds = sumBy(legs, leg => leg.seconds) / legs.length;
  const sumOfSquares = sumBy(
    legs,
    leg => (leg.scaledDistance - meanDistance) ** 2,
  );
  const sumOfProducts = sumBy(
    legs,
    leg => (leg.scaledDistance - meanDistance) * (leg.seconds - meanSeconds),
  );
  const travelFactor = clampValue(
    (sumOfProducts +
      DEFAULT_FACTOR_WEIGHT * DEFAULT_TRAVEL_MODEL.travelFactor) /
      (sumOfSquares + DEFAULT_FACTOR_WEIGHT),
    TRAVEL_FACTOR_RANGE,
  );
  return {
    travelFactor: Number(travelFactor.toFixed(2)),
    stopSeconds: Math.round(
      clampValue(meanSeconds - travelFactor * meanDistance, STOP_SECONDS_RANGE),
    ),
  };
}

/** Fits the model to where and when proofs were taken. Returns null while there are too few. */
export function fitTravelModel(positions: TimedPosition[]): TravelModel | null {
  const legs = [
    ...groupBy(positions, position => position.driverId).values(),
  ].flatMap(listLegs);
  if (legs.length < MIN_LEG_COUNT) {
    return null;
  }
  let model = DEFAULT_TRAVEL_MODEL;
  for (let round = 0; round < FITTING_ROUND_COUNT; round++) {
    model = fitLeastSquares(omitOutliers(legs, model));
  }
  return model;
}
