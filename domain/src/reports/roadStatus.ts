import {z} from 'zod';
import {latLngSchema} from '../common/geography.ts';
import {idSchema, timestampSchema} from '../common/schemas.ts';
import {countLateStops, type RouteEstimate} from '../timing/routeEstimate.ts';

const MIN_SILENT_MINUTES = 45;

export const roadStatusSchema = z.object({
  routeId: idSchema,
  lastProof: z
    .object({at: timestampSchema, point: latLngSchema.nullable()})
    .nullable(),
  /** Null when no stop remains. */
  estimatedFinishAt: timestampSchema.nullable(),
  /** The pending stops that will miss their window. */
  lateStopCount: z.int(),
  /** The time without a proof, once it reaches 45 minutes and the next stop is overdue. Otherwise 0. */
  silentMinutes: z.int(),
});
export type RoadStatus = z.output<typeof roadStatusSchema>;

export function getRoadStatus(
  estimate: RouteEstimate,
  lastProof: RoadStatus['lastProof'],
  now: Date,
): RoadStatus {
  const {
    routeId,
    departureAt,
    estimatedFinishAt,
    stops: [nextStop],
  } = estimate;
  const lastActivityMs = Math.max(
    Date.parse(departureAt),
    Date.parse(lastProof?.at ?? departureAt),
  );
  const idleMinutes = Math.floor((now.getTime() - lastActivityMs) / 60_000);
  // A long drive or a wait for a window explains the lack of proofs.
  const isOverdue =
    nextStop && Date.parse(nextStop.estimatedArrivalAt) <= now.getTime();
  return {
    routeId,
    lastProof,
    estimatedFinishAt,
    lateStopCount: countLateStops(estimate),
    silentMinutes:
      isOverdue && idleMinutes >= MIN_SILENT_MINUTES ? idleMinutes : 0,
  };
}

/** Sorts by the most late stops, then the longest time without a proof, then the latest finish. */
export function compareWorstFirst(
  first: RoadStatus,
  second: RoadStatus,
): number {
  return (
    second.lateStopCount - first.lateStopCount ||
    second.silentMinutes - first.silentMinutes ||
    (second.estimatedFinishAt ?? '').localeCompare(
      first.estimatedFinishAt ?? '',
    )
  );
}
