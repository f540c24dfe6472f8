import {expect, test} from 'vitest';
import {NO_DRIVER_LIMITS} from '../accounts/driverLimits.ts';
import {applyDefaultHours} from './planDrivers.ts';
import {isPlanTooLarge} from './planRules.ts';

const COMPANY = {shiftStart: '08:00', shiftEnd: '17:00'};

test.each([
  [5000, 100, false],
  [5001, 100, true],
  [5000, 101, true],
])(
  '%i stops with %i drivers are too many: %s',
  (stopCount, driverCount, expected) => {
    expect(isPlanTooLarge({stopCount, driverCount})).toBe(expected);
  },
);

test.each([
  [{}, '11:00', '17:00'],
  [{}, '18:00', '23:59'],
  [{shiftStart: '18:00'}, '00:00', '23:59'],
  [{shiftEnd: '14:00'}, '18:00', '14:00'],
])(
  'the shift %j, planned at %s, ends at %s',
  (shift, earliestStart, expected) => {
    expect(
      applyDefaultHours({...NO_DRIVER_LIMITS, ...shift}, COMPANY, earliestStart)
        .shiftEnd,
    ).toBe(expected);
  },
);
