import {
  companySettingsSchema,
  parseRequestPart,
  type CompanySettings,
} from '@tramo/domain';
import countryToCurrency from 'country-to-currency';
import {getWeekStartByRegion} from 'weekstart';
import {z} from 'zod';

/** Intl and PostgreSQL read abbreviations and offsets differently, but agree on these. */
const REGION_TIME_ZONE =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[A-Z])/;
const IMPERIAL_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP', 'LR', 'MM'];
const CURRENCIES_BY_COUNTRY: Record<string, string> = countryToCurrency;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return REGION_TIME_ZONE.test(timeZone);
  } catch {
    return false;
  }
}

export const COUNTRY_CODES = Object.keys(CURRENCIES_BY_COUNTRY);

const {shape} = companySettingsSchema;

/** Only the server has these lists: Hermes knows fewer time zones, and no currencies. */
export const regionalCodesSchema = z.object({
  timeZone: shape.timeZone.refine(
    isTimeZone,
    'Expected UTC or an IANA region name, such as America/Puerto_Rico',
  ),
  country: shape.country.refine(
    code => COUNTRY_CODES.includes(code),
    'Expected an ISO 3166 country code',
  ),
  currency: shape.currency.refine(
    code => Intl.supportedValuesOf('currency').includes(code),
    'Expected an ISO 4217 currency code',
  ),
});

export function assertRegionalCodes(
  body: Partial<z.output<typeof regionalCodesSchema>>,
): void {
  parseRequestPart(regionalCodesSchema.partial(), body, 'body');
}

export function getCountryDefaults(
  country: string,
): Pick<CompanySettings, 'currency' | 'unitSystem' | 'firstWeekday'> {
  return {
    currency: shape.currency.parse(CURRENCIES_BY_COUNTRY[country]),
    unitSystem: IMPERIAL_COUNTRIES.includes(country) ? 'imperial' : 'metric',
    // The library numbers Sunday 0.
    firstWeekday: getWeekStartByRegion(country) || 7,
  };
}
