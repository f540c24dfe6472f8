import type {Locale, RegionalOption, RegionalOptions} from '@tramo/domain';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Groupings and test regions that ICU names, and Puerto Rico, whose addresses are geocoded under US. */
const EXCLUDED_REGIONS = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ', 'PR'];

// Naming the time zones builds several hundred formatters, so each language is built once.
const optionsByLocale = new Map<Locale, RegionalOptions>();

function listTimeZones(locale: Locale): RegionalOption[] {
  return Intl.supportedValuesOf('timeZone').map(timeZone => ({
    value: timeZone,
    label: timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' '),
    description: new Intl.DateTimeFormat(locale, {
      timeZone,
      timeZoneName: 'longGeneric',
    })
      .formatToParts()
      .find(part => part.type === 'timeZoneName')?.value,
  }));
}

/** ICU also names withdrawn codes, which it canonicalizes to their successors. */
function isCurrentRegion(code: string): boolean {
  return new Intl.Locale(`und-${code}`).region === code;
}

/** Intl has no list of regions, so this keeps the two-letter codes that it can name. */
function listCountries(locale: Locale): RegionalOption[] {
  const names = new Intl.DisplayNames(locale, {
    type: 'region',
    fallback: 'none',
  });
  return LETTERS.flatMap(first => LETTERS.map(second => first + second))
    .filter(code => isCurrentRegion(code) && !EXCLUDED_REGIONS.includes(code))
    .flatMap(code => {
      const label = names.of(code);
      return label ? [{value: code, label}] : [];
    });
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

/** The server supplies these lists because Hermes lacks `Intl.supportedValuesOf` and `Intl.DisplayNames`. */
export function getRegionalOptions(locale: Locale): RegionalOptions {
  const options = optionsByLocale.get(locale) ?? buildRegionalOptions(locale);
  optionsByLocale.set(locale, options);
  return options;
}
