import {expect, test} from 'vitest';
import {getRoadStatus} from './roadStatus.ts';

const NOON = new Date('2026-03-11T12:00Z');

test.each([
  ['11:05', '12:00', 55],
  ['11:20', '12:00', 0],
  ['11:05', '12:30', 0],
])(
  'at noon, a last proof at %s and a next arrival at %s are %i silent minutes',
  (proofTime, arrivalTime, expected) => {
    const at = `2026-03-11T${proofTime}Z`;
    const estimate = {
      departureAt: at,
      stops: [{estimatedArrivalAt: `2026-03-11T${arrivalTime}Z`}],
    };

    expect(getRoadStatus(estimate, {at}, NOON).silentMinutes).toBe(expected);
  },
);
