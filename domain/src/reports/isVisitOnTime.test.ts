import {expect, test} from 'vitest';
import {isVisitOnTime} from './isVisitOnTime.ts';

test.for([
  ['2027-01-04T20:00:00', '12:00', true],
  ['2027-01-05T12:00:59', '12:00', true],
  ['2027-01-05T12:01:00', '12:00', false],
  ['2027-01-05T23:59:00', null, true],
  ['2027-01-06T00:00:00', null, false],
] as const)(
  'for January 5, a visit at %s with windowEnd=%s is on time: %s',
  ([localTime, windowEnd, expected]) => {
    const shipment = {serviceDate: '2027-01-05', windowStart: null, windowEnd};

    expect(
      isVisitOnTime(
        shipment,
        new Date(`${localTime}-04:00`),
        'America/Puerto_Rico',
      ),
    ).toBe(expected);
  },
);
