import {z} from 'zod';
import {measureDistanceM, type LatLng} from '../common/geography.ts';

/** Below 1, because a longer leg uses faster and straighter roads. */
export const DISTANCE_EXPONENT = 0.75;

export const travelModelSchema = z
  .object({
    /** A leg takes `travelFactor × meters^0.75` seconds. */
    travelFactor: z.number(),
    /** The time at one address. */
    stopSeconds: z.int(),
  })
  .meta({id: 'TravelModel'});
export type TravelModel = z.output<typeof travelModelSchema>;

export const DEFAULT_TRAVEL_MODEL: TravelModel = {
  travelFactor: 1,
  stopSeconds: 180,
};

export function getTravelModel(company: {
  fittedTravelModel: TravelModel | null;
  minutesPerStop: number;
}): TravelModel {
  return (
    company.fittedTravelModel ?? {
      ...DEFAULT_TRAVEL_MODEL,
      stopSeconds: Math.round(60 * company.minutesPerStop),
    }
  );
}

export function estimateTravelSeconds(
  from: LatLng,
  to: LatLng,
  {travelFactor}: TravelModel,
): number {
  return Math.round(
    travelFactor * measureDistanceM(from, to) ** DISTANCE_EXPONENT,
  );
}
