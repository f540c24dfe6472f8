import {DomainError} from '../errors/DomainError.ts';
import {
  getPostalCodeKey,
  isValidPostalCode,
  usesFiveDigitCodes,
  usesZipCodes,
} from './postalCodes.ts';

/** One element of a zone's `postalCodes`: `06000`, `06000-06090` or `060*`. */
type PostalPattern =
  | {type: 'code'; code: string}
  | {type: 'range'; first: string; last: string}
  | {type: 'prefix'; prefix: string};

const CODE_LENGTH = 5;

function removeSeparators(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

/** The ends of a range have equal lengths, unlike the parts of a code such as ZIP+4. */
function parsePattern(text: string): PostalPattern {
  const [, first, last] = /^(\d+) *- *(\d+)$/.exec(text) ?? [];
  if (first && last && first.length === last.length) {
    return {type: 'range', first, last};
  }
  return text.endsWith('*')
    ? {type: 'prefix', prefix: removeSeparators(text.slice(0, -1))}
    : {type: 'code', code: text};
}

/** Returns a test of whether a postal code is among a zone's `entries`. */
export function createPostalMatcher(
  entries: string[],
): (postalCode: string) => boolean {
  const patterns = entries.map(parsePattern);
  const keys = new Set(
    patterns.flatMap(pattern =>
      pattern.type === 'code' ? getPostalCodeKey(pattern.code) : [],
    ),
  );
  const ranges = patterns.filter(pattern => pattern.type === 'range');
  const prefixes = patterns.filter(pattern => pattern.type === 'prefix');

  return postalCode => {
    const key = getPostalCodeKey(postalCode);
    const spellings = [
      removeSeparators(postalCode),
      key.padStart(CODE_LENGTH, '0'),
    ];
    return (
      key !== '' &&
      (keys.has(key) ||
        ranges.some(
          ({first, last}) =>
            Number(first) <= Number(key) && Number(key) <= Number(last),
        ) ||
        prefixes.some(({prefix}) =>
          spellings.some(code => code.startsWith(prefix)),
        ))
    );
  };
}

function getFirstCode(entry: string): string {
  const pattern = parsePattern(entry);
  switch (pattern.type) {
    case 'code':
      return pattern.code;
    case 'range':
      return pattern.first;
    case 'prefix':
      return pattern.prefix.padEnd(CODE_LENGTH, '0');
  }
}

/** Two spans overlap exactly when one holds the first code of the other. */
export function havePostalOverlap(first: string[], second: string[]): boolean {
  return (
    first.map(getFirstCode).some(createPostalMatcher(second)) ||
    second.map(getFirstCode).some(createPostalMatcher(first))
  );
}

function canEntryMatch(entry: string, country: string): boolean {
  const pattern = parsePattern(entry);
  const codeFormat = usesFiveDigitCodes(country)
    ? /^\d{3,5}$/
    : /^[A-Z\d]{1,12}$/;
  switch (pattern.type) {
    case 'code':
      return usesZipCodes(country)
        ? isValidPostalCode(entry, country)
        : codeFormat.test(removeSeparators(entry));
    case 'range':
      return codeFormat.test(pattern.first) && pattern.first <= pattern.last;
    case 'prefix':
      return pattern.prefix !== '' && codeFormat.test(getFirstCode(entry));
  }
}

export function assertPostalEntriesCanMatch(
  entries: string[],
  country: string,
): void {
  const entry = entries.find(other => !canEntryMatch(other, country));
  if (entry !== undefined) {
    throw new DomainError(
      'invalid_zone_code',
      `postalCodes has entry=${entry}, which matches no postal code of country=${country}`,
      {entry, fields: ['postalCodes']},
    );
  }
}
