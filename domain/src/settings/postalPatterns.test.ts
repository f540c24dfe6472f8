import {expect, test} from 'vitest';
import {createPostalMatcher, havePostalOverlap} from './postalPatterns.ts';

test.each([
  ['06000-06090', '06000', true],
  ['06000-06090', '6090', true],
  ['06000-06090', '06091', false],
  ['00901-00911', '00907-1234', true],
  ['00000-00911', '', false],
  ['060*', '06050', true],
  ['060*', '6050', true],
  ['060*', '60500', false],
  ['sw1*', 'SW1A 1AA', true],
])('%s against %j gives %s', (entry, postalCode, expected) => {
  expect(createPostalMatcher([entry])(postalCode)).toBe(expected);
});

test.each([
  ['060*', '06050-06150', true],
  ['06000-06090', '06090', true],
  ['060*', '061*', false],
])('the overlap of %s and %s is %s', (first, second, expected) => {
  expect(havePostalOverlap([first], [second])).toBe(expected);
});
