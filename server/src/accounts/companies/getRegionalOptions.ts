import {
  memoize,
  type Locale,
  type RegionalOption,
  type RegionalOptions,
} from '@tramo/domain';
import {COUNTRY_CODES} from './regionalCodes.ts';

function getTimeZoneName(
  timeZone: string,
  localeTag: string,
  timeZoneName: 'shortGeneric' | 'longGeneric',
): string {
  const parts = new Intl.DateTimeFormat(localeTag, {
    timeZone,
    timeZoneName,
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

/** An IANA name is English. Intl gives a zone's Spanish location only inside "hora de Nueva York". */
function getLocationName(timeZone: string, locale: Locale): string {
  const englishName = timeZone
    .slice(timeZone.lastIndexOf('/') + 1)
    .replaceAll('_', ' ');
  if (locale === 'en') {
    return englishName;
  }
  const genericName = getTimeZoneName(timeZone, 'es-419', 'shortGeneric');
  return /^hora de (.+)/.exec(genericName)?.[1] ?? englishName;
}

function listTimeZones(locale: Locale): RegionalOption[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map(
    timeZone => ({
      value: timeZone,
      label: getLocationName(timeZone, locale),
      description: `${timeZone} · ${getTimeZoneName(timeZone, locale, 'longGeneric')}`,
    }),
  );
}

/** ICU canonicalizes a withdrawn code to its successor. */
function isCurrentRegion(code: string): boolean {
  return new Intl.Locale(`und-${code}`).region === code;
}

/** Omits Puerto Rico, whose addresses are geocoded under US. */
export function listCountries(locale: Locale): RegionalOption[] {
  const names = new Intl.DisplayNames(locale, {type: 'region'});
  return COUNTRY_CODES.filter(
    code => code !== 'PR' && isCurrentRegion(code),
  ).map(code => ({value: code, label: names.of(code) ?? code}));
}

function listCurrencies(locale: Locale): RegionalOption[] {
  const names = new Intl.DisplayNames(locale, {type: 'currency'});
  return Intl.supportedValuesOf('currency').map(code => {
    const name = names.of(code) ?? code;
    return {
      value: code,
      label: name.charAt(0).toUpperCase() + name.slice(1),
      description: code,
    };
  });
}

function buildRegionalOptions(locale: Locale): RegionalOptions {
  const collator = new Intl.Collator(locale);
  function compareLabels(
    first: RegionalOption,
    second: RegionalOption,
  ): number {
    return collator.compare(first.label, second.label);
  }
  return {
    timeZones: listTimeZones(locale).sort(compareLabels),
    countries: listCountries(locale).sort(compareLabels),
    currencies: listCurrencies(locale).sort(compareLabels),
  };
}

/**
 * The server supplies these lists because Hermes lacks `Intl.supportedValuesOf` and `Intl.DisplayNames`.
 * Naming the time zones builds several hundred formatters, so each language is built once.
 */
export const getRegionalOptions = memoize(buildRegionalOptions);
