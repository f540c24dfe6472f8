import {US_STATE_CODES} from './usStates.ts';
import {
  createNameKey,
  DIRECTIONALS,
  expandAbbreviations,
  LEADING_STREET_TYPES,
  ORDINALS,
  STREET_TYPE_TRANSLATIONS,
  TRAILING_STREET_TYPES,
} from './vocabulary.ts';

/** "N Main St" has the full name "north main street", the base name "main", a type and a directional. */
export interface StreetName {
  fullName: string;
  baseName: string;
  streetType: string;
  directional: string;
}

/** PostgreSQL's Levenshtein functions refuse long arguments. */
export const MAX_STREET_NAME_LENGTH = 120;

const ROUTE_SYSTEMS = [
  'us',
  'united states',
  'state',
  ...US_STATE_CODES.keys(),
].join('|');
const ROUTE_TYPES = 'route|rte|rt|ruta|highway|hwy|road|rd|carretera|carr|ctra';
/** Vermont Route 30, VT-30, US Hwy 2, Carr. Estatal 2, Carr. PR-2 */
const NUMBERED_ROUTE_PATTERN = new RegExp(
  `^(?:(?:${ROUTE_SYSTEMS}|${ROUTE_TYPES}|estatal) ?){1,3}(\\d+) ?([a-z]?)$`,
);

interface TypedName {
  streetType: string;
  nameWords: string[];
  /** The type and the name, unabbreviated and in their written order. */
  fullWords: string[];
}

/** Separates the type from the name. A street's only word is always its name. */
function separateStreetType(words: string[]): TypedName {
  const route = NUMBERED_ROUTE_PATTERN.exec(words.join(' '));
  const fullWords = expandAbbreviations(words);
  if (route) {
    return {
      streetType: 'route',
      nameWords: ['route', route.slice(1).join('')],
      fullWords,
    };
  }

  const leadingType = LEADING_STREET_TYPES.get(words[0] ?? '');
  const trailingType = TRAILING_STREET_TYPES.get(words.at(-1) ?? '');
  // "C Street" and "Plaza Drive" have English types, but "Calle La Plaza" does not.
  const isSpanish = leadingType && (!trailingType || trailingType === 'plaza');
  if (words.length > 1 && isSpanish) {
    const nameWords = words.slice(1);
    return {
      streetType: STREET_TYPE_TRANSLATIONS.get(leadingType) ?? leadingType,
      nameWords,
      fullWords: [leadingType, ...expandAbbreviations(nameWords)],
    };
  }
  return words.length > 1 && trailingType
    ? {streetType: trailingType, nameWords: words.slice(0, -1), fullWords}
    : {streetType: '', nameWords: words, fullWords};
}

/** Returns '' where the last word is no directional, or is the name itself, as in "Calle Sur". */
function getTrailingDirectional(words: string[]): string {
  const minWordCount = LEADING_STREET_TYPES.has(words[0] ?? '') ? 3 : 2;
  return words.length >= minWordCount
    ? (DIRECTIONALS.get(words.at(-1) ?? '') ?? '')
    : '';
}

/** Returns '' where the first word is no directional, or is the name itself, as in "North Road". */
function getLeadingDirectional([
  firstWord = '',
  ...otherWords
]: string[]): string {
  return otherWords.length > 0 ? (DIRECTIONALS.get(firstWord) ?? '') : '';
}

function convertOrdinalToDigits(word: string): string {
  return ORDINALS.get(word) ?? word.replace(/(?<=\d)(st|nd|rd|th)$/, '');
}

export function parseStreetName(words: string[]): StreetName {
  const trailingDirectional = getTrailingDirectional(words);
  const {streetType, nameWords, fullWords} = separateStreetType(
    trailingDirectional ? words.slice(0, -1) : words,
  );
  const leadingDirectional = getLeadingDirectional(nameWords);
  const baseWords = leadingDirectional ? nameWords.slice(1) : nameWords;
  return {
    fullName: [...fullWords, trailingDirectional].join(' ').trim(),
    baseName: createNameKey(baseWords.map(convertOrdinalToDigits)),
    streetType,
    directional: `${leadingDirectional} ${trailingDirectional}`.trim(),
  };
}
