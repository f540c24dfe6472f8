import {DomainError} from '../errors/DomainError.ts';

/** When the recipient expects the visit. Either bound can be absent, as in "before 14:00". */
export interface TimeWindow {
  windowStart: string | null;
  windowEnd: string | null;
}

export function isWindowOrdered({windowStart, windowEnd}: TimeWindow): boolean {
  return !windowStart || !windowEnd || windowStart <= windowEnd;
}

export function assertWindowIsOrdered(window: TimeWindow): void {
  if (!isWindowOrdered(window)) {
    throw new DomainError(
      'invalid_request',
      `windowEnd=${window.windowEnd} is before windowStart=${window.windowStart}`,
      {fields: ['windowEnd']},
    );
  }
}
