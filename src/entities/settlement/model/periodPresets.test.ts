import {listPeriodPresets} from './periodPresets';

test.each([
  ['lastWeek', '2027-01-08', '2026-12-28', '2027-01-03'],
  ['lastWeek', '2027-01-10', '2026-12-28', '2027-01-03'],
  ['lastHalfMonth', '2028-03-15', '2028-02-16', '2028-02-29'],
  ['lastHalfMonth', '2028-03-16', '2028-03-01', '2028-03-15'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
])('%s on %s runs from %s to %s', (name, today, periodFrom, periodTo) => {
  expect(listPeriodPresets(today, 1)).toContainEqual({
    name,
    periodFrom,
    periodTo,
  });
});

test('last week follows a first weekday of Sunday', () => {
  expect(listPeriodPresets('2027-01-10', 7)).toContainEqual({
    name: 'lastWeek',
    periodFrom: '2027-01-03',
    periodTo: '2027-01-09',
  });
});
