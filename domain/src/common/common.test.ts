import {expect, test} from 'vitest';
import {getLocalDate} from './dates.ts';
import {measureDistanceM} from './geography.ts';
import {memoize} from './memoize.ts';
import {parseDecimal} from './text.ts';

test('one degree of latitude measures 111,195 m', () => {
  expect(
    measureDistanceM({lat: 18, lng: -66}, {lat: 19, lng: -66}),
  ).toBeCloseTo(111_195, 0);
});

test('a memoized function computes each key once', () => {
  const computedKeys = [];
  const getValue = memoize(key => {
    computedKeys.push(key);
    return {key};
  });

  ['a', null, 'a', null].forEach(key => getValue(key));

  expect(computedKeys).toEqual(['a', null]);
});

test('the local date follows the time zone, not UTC', () => {
  expect(
    getLocalDate(new Date('2027-01-01T03:59:00Z'), 'America/Puerto_Rico'),
  ).toBe('2026-12-31');
});

test.each([
  ['2.5', 2.5],
  [' 2,5 ', 2.5],
  ['-1', -1],
  ['', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['1,234.5', NaN],
])('parseDecimal(%j) is %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
