import {expect, test} from 'vitest';
import {computeLineAmount, formatMoney} from './money.ts';

test.each([
  ['1', '1.005', '1.01'],
  ['-1', '1.005', '-1.01'],
  ['1', '1.0049', '1.00'],
  ['3', '0.335', '1.01'],
  ['10', '2', '20.00'],
  ['-1', '0.004', '0.00'],
  ['-1', '0', '0.00'],
])('%s times %s rounds to %s', (quantity, rate, expected) => {
  expect(computeLineAmount(quantity, rate)).toBe(expected);
});

test.each([
  ['0.00', 'en-US', '$0.00'],
  ['-0.50', 'en-US', '-$0.50'],
  ['1.005', 'en-US', '$1.005'],
  ['12345.60', 'es-ES', '12.345,60\u00a0US$'],
  ['9999999999999.99', 'en-US', '$9,999,999,999,999.99'],
])('formats %s for %s as %s', (amount, localeTag, expected) => {
  expect(formatMoney(amount, 'USD', localeTag)).toBe(expected);
});
