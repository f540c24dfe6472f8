import {
  getComparisonKey,
  LOCALES,
  US_STATE_CODES,
  usesZipCodes,
} from '@tramo/domain';
import {listCountries} from '../../accounts/companies/getRegionalOptions.ts';

/** The comparison keys in use besides each country's two-letter code and its names in `LOCALES`. */
const OTHER_NAMES = {
  AR: 'arg',
  AU: 'aus',
  BO: 'bol',
  BR: 'bra',
  CA: 'can',
  CL: 'chl',
  CO: 'col',
  CR: 'cri',
  DE: 'deu deutschland',
  DO: 'dom rd repdom repdominicana',
  EC: 'ecu',
  ES: 'esp',
  FR: 'fra',
  GB: 'gbr uk greatbritain england',
  GT: 'gtm',
  HN: 'hnd',
  MX: 'mex',
  NI: 'nic',
  PA: 'pan',
  PE: 'per',
  PR: 'pr pri puertorico',
  PY: 'pry',
  SV: 'slv',
  US: 'usa eeuu eua unitedstatesofamerica estadosunidosdeamerica',
  UY: 'ury',
  VE: 'ven',
};
/** The end of "8 Wattle Lane, Parramatta NSW 2150, Australia". */
const NAME_AFTER_POSTAL_CODE = /,[^,]*(?:\d{4}|\d[A-Z][A-Z\d]), ?([^,]{4,})$/;
const ENGLISH_NAMES = new Intl.DisplayNames('en', {type: 'region'});

const CODES_BY_KEY = new Map([
  ...LOCALES.flatMap(listCountries).flatMap(({value, label}) =>
    [value, label].map(name => [getComparisonKey(name), value] as const),
  ),
  ...Object.entries(OTHER_NAMES).flatMap(([code, keys]) =>
    keys.split(' ').map(key => [key, code] as const),
  ),
]);

/** Reads a name or a code, also in the form "United States (US)". */
export function findCountryCode(text: string): string | undefined {
  return CODES_BY_KEY.get(getComparisonKey(text.replace(/\(\w+\)$/, '')));
}

/** A name that is not recognized is foreign. The United States and Puerto Rico count as one country. */
export function isForeignCountry(text: string, homeCountry: string): boolean {
  const code = findCountryCode(text) ?? '';
  return usesZipCodes(homeCountry) ? !usesZipCodes(code) : code !== homeCountry;
}

/** Returns the country that ends a one-line address, or ''. Only English names count, since Granada and Guadalupe are also towns. */
export function findAddressCountry(addressText: string): string {
  const name = NAME_AFTER_POSTAL_CODE.exec(addressText)?.[1] ?? '';
  const code = name && findCountryCode(name);
  const key = name.toLowerCase();
  return code &&
    ENGLISH_NAMES.of(code)?.toLowerCase() === key &&
    !US_STATE_CODES.has(key)
    ? code
    : '';
}
