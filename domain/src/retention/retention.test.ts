import {expect, test} from 'vitest';
import {getCutoff} from './retention.ts';

test.each([
  ['2027-01-08', 1, '2026-12-08'],
  ['2027-03-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2027-02-28'],
  ['2027-01-31', 120, '2017-01-31'],
])('on %s, %i months give the cutoff %s', (today, monthCount, expectedDate) => {
  expect(getCutoff({today}, monthCount).cutoffDate).toBe(expectedDate);
});
