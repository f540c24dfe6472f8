import {expect, test} from 'vitest';
import {getArrivalRange} from './tracking.ts';

function parseTime(time) {
  return new Date(`2026-03-11T${time}Z`);
}

test.for([
  ['14:00', '11:46', '13:30', '14:30'],
  ['14:08', '11:46', '13:45', '14:45'],
  ['11:50', '11:46', '11:45', '12:45'],
])(
  'an arrival at %s, not before %s, is announced from %s to %s',
  ([arrival, earliest, start, end]) => {
    expect(getArrivalRange(parseTime(arrival), parseTime(earliest))).toEqual({
      startsAt: parseTime(start),
      endsAt: parseTime(end),
    });
  },
);
