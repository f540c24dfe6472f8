import fc from 'fast-check';
import {expect, test} from 'vitest';
import {convertFromUnit, convertToUnit, MEASURE_UNITS} from './units.ts';

test('stores 10 kg as 22.046 lb', () => {
  expect(convertFromUnit(10, 'kg')).toBe(22.046);
});

test.each(Object.entries(MEASURE_UNITS))(
  'a value typed in %s survives storage',
  (unit, {decimalCount}) => {
    fc.assert(
      fc.property(fc.nat(20_000_000), scaledValue => {
        const value = scaledValue / 10 ** decimalCount;
        expect(convertToUnit(convertFromUnit(value, unit), unit)).toBe(value);
      }),
      {seed: 1, numRuns: 2000},
    );
  },
);
