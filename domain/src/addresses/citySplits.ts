import {isLandmark, type Segment} from './segments.ts';
import {US_STATE_CODES} from './usStates.ts';
import {createNameKey} from './vocabulary.ts';

const MAX_CITY_WORD_COUNT = 5;
const MAX_STATE_WORD_COUNT = 3;
const CITY_TYPES = new Set([
  'city',
  'town',
  'village',
  'township',
  'center',
  'municipio',
]);
const SAN_JUAN_DISTRICTS = new Set([
  'condado',
  'cupey',
  'hatorey',
  'oldsanjuan',
  'puertonuevo',
  'riopiedras',
  'santurce',
  'viejosanjuan',
]);

/** Barre City and Barre Town differ in `cityType`. People write "Barre" for both. */
export interface CityName {
  city: string;
  cityType: string;
}

/** One way to divide an address into its city, its state and the rest. Absent parts are ''. */
export interface CitySplit extends CityName {
  region: string;
  streetSegments: Segment[];
}

export function parseCityName(words: string[]): CityName {
  const lastWord = words.at(-1) ?? '';
  const cityType = words.length > 1 && CITY_TYPES.has(lastWord) ? lastWord : '';
  const city = createNameKey(cityType ? words.slice(0, -1) : words);
  return {city: SAN_JUAN_DISTRICTS.has(city) ? 'sanjuan' : city, cityType};
}

interface Split {
  words: string[];
  otherSegments: Segment[];
}

/** Lists the ways to take up to `maxWordCount` words off the last segment, longest first. */
function listSuffixSplits(segments: Segment[], maxWordCount: number): Split[] {
  const lastSegment = segments.at(-1) ?? [];
  return [...lastSegment.keys()].slice(-maxWordCount).map(startIndex => ({
    words: lastSegment.slice(startIndex),
    otherSegments:
      startIndex === 0
        ? segments.slice(0, -1)
        : [...segments.slice(0, -1), lastSegment.slice(0, startIndex)],
  }));
}

export function listStateSplits(segments: Segment[]): Split[] {
  return listSuffixSplits(segments, MAX_STATE_WORD_COUNT).filter(({words}) =>
    US_STATE_CODES.has(words.join(' ')),
  );
}

/** A city is a whole segment, or the last words of an address that has no comma before them. */
function listCityPositions(segments: Segment[]): Split[] {
  function canBeCity(segment: Segment): boolean {
    return !isLandmark(segment) && !/\d/.test(segment.join(''));
  }

  const wholeSegments = segments.filter(canBeCity).map(words => ({
    words,
    otherSegments: segments.filter(segment => segment !== words),
  }));
  return canBeCity(segments.at(-1) ?? [])
    ? wholeSegments
    : [...wholeSegments, ...listSuffixSplits(segments, MAX_CITY_WORD_COUNT)];
}

/**
 * Lists every possible split, including those without a city or a state. The text alone cannot decide:
 * "Ct" is Connecticut or Court, and "12 Calle San Juan" names no city.
 */
export function listCitySplits(segments: Segment[]): CitySplit[] {
  const stateSplits = listStateSplits(segments);
  return [...stateSplits, {words: [], otherSegments: segments}].flatMap(state =>
    [
      ...listCityPositions(state.otherSegments),
      {words: [], otherSegments: state.otherSegments},
    ].map(({words, otherSegments}) => ({
      region: US_STATE_CODES.get(state.words.join(' ')) ?? '',
      streetSegments: otherSegments,
      ...parseCityName(words),
    })),
  );
}
