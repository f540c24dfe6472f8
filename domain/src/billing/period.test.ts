import {expect, test} from 'vitest';
import {getDefaultPeriod, isPeriodStartTooLate} from './period.ts';

const NEW_PARTY = {
  settledThrough: null,
  firstUnsettledDate: null,
  hasLateWork: false,
};

test.each([
  [
    'starts the day after the last close',
    {settledThrough: '2026-11-30'},
    '2026-12-01',
    '2027-01-31',
  ],
  [
    'starts at the first work of a party that was never settled',
    {firstUnsettledDate: '2027-01-20'},
    '2027-01-20',
    '2027-01-31',
  ],
  [
    'covers at most 31 days of a party that was never settled',
    {firstUnsettledDate: '2026-01-20'},
    '2027-01-01',
    '2027-01-31',
  ],
  ['is one day for a party without work', {}, '2027-01-31', '2027-01-31'],
  [
    'stays on a date that is already closed',
    {settledThrough: '2027-01-31'},
    '2027-01-31',
    '2027-01-31',
  ],
  [
    'moves past a closed date to take late work',
    {settledThrough: '2027-01-31', hasLateWork: true},
    '2027-02-01',
    '2027-02-01',
  ],
])('the default period %s', (_title, progress, periodFrom, periodTo) => {
  expect(getDefaultPeriod({...NEW_PARTY, ...progress}, '2027-01-31')).toEqual({
    periodFrom,
    periodTo,
  });
});

test('a party that is closed through next year can still settle its late work', () => {
  const period = {periodFrom: '2028-02-01', periodTo: '2028-02-01'};

  expect(
    isPeriodStartTooLate(period, {settledThrough: '2028-01-31'}, '2027-01-31'),
  ).toBe(false);
});
