import {createI18n} from './createI18n';
import {getFormatters} from './formatters';

const {formatShortDate, formatDateParts} = getFormatters('en', {
  country: 'MX',
  timeZone: 'America/Mexico_City',
});

test("a timestamp takes its date from the company's time zone", () => {
  expect(formatShortDate('2027-01-08T05:30:00Z')).toBe('Jan 7');
});

test('a date without a time does not move', () => {
  expect(formatShortDate('2027-01-08')).toBe('Jan 8');
});

test('a date format is created once', () => {
  formatDateParts('2027-01-08', {weekday: 'short'});
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

  formatDateParts('2027-01-09', {weekday: 'short'});

  expect(createFormat).not.toHaveBeenCalled();
});

test.each([
  ['es', 'Nobody home', 'Motivo: No hay nadie'],
  ['en', 'No hay nadie', 'Reason: Nobody home'],
  ['es', 'Nobody home today', 'Motivo: Nobody home today'],
])('in %s, the failure reason %j reads %j', (language, reason, expected) => {
  const {t} = createI18n(language, () => undefined);

  expect(t('shipmentDetail.failureReason', {reason})).toBe(expected);
});
