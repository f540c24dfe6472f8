const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const LINK_LIFETIME_MS = 30 * 24 * HOUR_MS;
const RANGE_STEP_MS = 15 * MINUTE_MS;

export interface TrackingLinkFacts {
  /** Null while the shipment, or a remainder of it, is open. */
  endedAt: string | null;
  isRecipientErased: boolean;
}

export function isTrackingLinkActive(
  {endedAt, isRecipientErased}: TrackingLinkFacts,
  now: Date,
): boolean {
  return (
    !isRecipientErased &&
    (endedAt === null || now.getTime() < Date.parse(endedAt) + LINK_LIFETIME_MS)
  );
}

export interface ArrivalRange {
  startsAt: Date;
  endsAt: Date;
}

/** Returns the hour around `estimatedArrivalAt`. It starts on a quarter hour, at the earliest that of `earliestAt`. */
export function getArrivalRange(
  estimatedArrivalAt: Date,
  earliestAt: Date,
): ArrivalRange {
  const centeredStep = Math.round(
    (estimatedArrivalAt.getTime() - HOUR_MS / 2) / RANGE_STEP_MS,
  );
  const earliestStep = Math.floor(earliestAt.getTime() / RANGE_STEP_MS);
  const startMs = Math.max(centeredStep, earliestStep) * RANGE_STEP_MS;
  return {startsAt: new Date(startMs), endsAt: new Date(startMs + HOUR_MS)};
}
