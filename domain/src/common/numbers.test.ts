import {expect, test} from 'vitest';
import {listReadings, parseNumberText} from './numbers.ts';

test.each([
  ['1200', '1200'],
  ['1 200', '1200'],
  ['1,5', '1.5'],
  ['0,125', '0.125'],
  ['.5', '0.5'],
  ['2.', '2'],
  ['1,200.50', '1200.50'],
  ['1.200,50', '1200.50'],
  ['1.000.000', '1000000'],
])('reads %s as %s', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});

test.each(['1,000', '2.000', '1,200', '1,2,3', '.', 'e5', '', '12 kg'])(
  'refuses %j',
  text => {
    expect(parseNumberText(text)).toBeUndefined();
  },
);

test.each([
  ['1,200', ['1200', '1.2']],
  ['100.000', ['100000', '100']],
  ['1.234', ['1234', '1.2340']],
])('each reading of %s can be parsed', (text, expected) => {
  expect(listReadings(text).map(item => parseNumberText(item))).toEqual(
    expected,
  );
});
