import {expect, test} from 'vitest';
import {parsePostalCodes} from './postalCodes.ts';

test.each([
  ['00901, 00907;00911', ['00901', '00907', '00911']],
  ['00901\r\n00907\t00911\n', ['00901', '00907', '00911']],
  ['00901 00907-1234', ['00901', '00907-1234']],
  ['sw1a 1aa, 114 55', ['SW1A 1AA', '114 55']],
  ['06000 – 06090 061* 062*', ['06000-06090', '061*', '062*']],
  [' , \n', []],
])('splits %j into its postal codes', (text, expectedCodes) => {
  expect(parsePostalCodes(text)).toEqual(expectedCodes);
});

test('keeps the first spelling of a repeated postal code', () => {
  expect(parsePostalCodes('00901, 901, 00901-1234')).toEqual(['00901']);
});
