import {expect, test} from 'vitest';
import {DEFAULT_CONDITIONS} from './rateConditions.ts';
import {getGaplessRateDates, listRateGaps} from './rateGaps.ts';

const UNTIL_THIRD = {
  ...DEFAULT_CONDITIONS,
  unit: 'stop',
  effectiveFrom: null,
  effectiveTo: '2027-01-03',
};
const FROM_EIGHTH = {
  ...DEFAULT_CONDITIONS,
  unit: 'stop',
  effectiveFrom: '2027-01-08',
  effectiveTo: null,
};

test('lists the dates between two versions of a unit', () => {
  expect(listRateGaps([FROM_EIGHTH, UNTIL_THIRD])).toEqual([
    {unit: 'stop', dateFrom: '2027-01-04', dateTo: '2027-01-07'},
  ]);
});

test.each([
  ['consecutive versions', {effectiveFrom: '2027-01-04'}],
  ['rates of different units', {unit: 'day'}],
  ['a base rate and a conditional one', {minWeightLb: 50}],
])('%s leave no gap', (_title, fields) => {
  expect(listRateGaps([UNTIL_THIRD, {...FROM_EIGHTH, ...fields}])).toEqual([]);
});

test.each([
  ['follows the version that ended', [UNTIL_THIRD], null],
  ['fills a gap', [UNTIL_THIRD, FROM_EIGHTH], '2027-01-07'],
])('a new rate %s', (_title, rates, effectiveTo) => {
  expect(getGaplessRateDates(rates, 'stop')).toEqual({
    effectiveFrom: '2027-01-04',
    effectiveTo,
  });
});
