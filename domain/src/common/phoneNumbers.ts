import {
  findPhoneNumbersInText,
  isSupportedCountry,
  type PhoneNumber,
} from 'libphonenumber-js';

export type {PhoneNumber};

/** The library would read the start of a second number after a comma as an extension. */
const NUMBER_SEPARATOR = /[,;|](?!\s*(?:ext|x|int|anexo))/i;
/** Mexico withdrew these mobile prefixes in 2019, but contact lists still have them. */
const MEXICAN_MOBILE_PREFIX = /(\+52[ -]?1|^04[45])(?=([ ()-]*\d){10}\b)/;

/** Returns the distinct numbers in the free text of a phone field. A number without a country code is of `country`. */
export function listPhoneNumbers(text: string, country: string): PhoneNumber[] {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const numbers = text
    .split(NUMBER_SEPARATOR)
    .map(part =>
      country === 'MX'
        ? part.trim().replace(MEXICAN_MOBILE_PREFIX, '+52')
        : part,
    )
    .flatMap(part =>
      findPhoneNumbersInText(part, {defaultCountry, extended: true}),
    )
    .map(match => match.number);
  return [
    ...new Map(numbers.map(number => [number.getURI(), number])).values(),
  ];
}
