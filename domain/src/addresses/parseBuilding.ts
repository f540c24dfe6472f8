import type {Address} from '../shipments/getAddressKey.ts';
import {listStateSplits, parseCityName} from './citySplits.ts';
import {
  isHouseNumber,
  joinLoneNumbers,
  listNumberedSpans,
  type Span,
} from './listStreetLines.ts';
import {parseStreetName} from './parseStreetName.ts';
import {normalizeAddress} from './postalCodes.ts';
import {
  isLandmark,
  isUrbanization,
  splitAddressText,
  splitWords,
  type Segment,
} from './segments.ts';
import {
  createNameKey,
  DIRECTIONALS,
  LEADING_STREET_TYPES,
  TRAILING_STREET_TYPES,
} from './vocabulary.ts';

/** A tower or a block is a building of its own. */
const TOWER_PATTERN = /^(torre|tower|edif|edificio|bloque|block)$/;
const CONDOMINIUM_PATTERN = /^(cond|condominio)$/;
const CORNER_PATTERN = /^(esq|esquina)$/;
const OTHER_NUMBER_PATTERN =
  /\b(hc|rr|apartado|parada|pda|(county|rural) (road|rd|route)|^carrera|^cra) ?\d\S*$/;
/** `splitAddressText` drops these, because address points lack them, but they distinguish buildings. */
const MARKER_PATTERN =
  /\b(?:km|hm|bldg|building)(?![a-z])[ .#]*(\d+(?:[.,]\d\b)?|[a-z]\b)/g;
/** The same for a box number, where there is no house number. */
const BOX_PATTERN = /\bbox[ .#]*(\d+)/g;

/** An address without its unit, in normalized parts. An absent part is ''. */
export interface Building {
  houseNumber: string;
  streetName: string;
  streetType: string;
  directional: string;
  /** The street's numbers and single letters, in which a difference is never a typo. */
  streetCode: string;
  /** The city, and any district, urbanization, tower or kilometer. */
  areas: string[];
  /** The `areas` that cannot be omitted, because the same street and number can occur in another. */
  requiredAreas: string[];
  postalCode: string;
  /** The street and the areas without separators, so that it is the same with or without commas. */
  text: string;
}

/** At the end of a street line, "Ct" is Court and "Georgia" is the street's name. */
function removeState(segments: Segment[]): Segment[] {
  const [split] = listStateSplits(segments);
  if (!split) {
    return segments;
  }
  const state = split.words.join(' ');
  const endsStreetLine =
    segments.length === 1 || /\d/.test(segments.at(-1)?.join('') ?? '');
  const canBeStreetWord =
    state.length > 2 ||
    TRAILING_STREET_TYPES.has(state) ||
    DIRECTIONALS.has(state);
  return endsStreetLine && canBeStreetWord ? segments : split.otherSegments;
}

/** After a house number and a street, a number between commas is a unit: "1857 Calle Loíza, 6A, San Juan". */
function removeBareUnits(segments: Segment[]): Segment[] {
  return segments.filter((words, index) => {
    const previousWords = segments[index - 1] ?? [];
    const followsStreetLine =
      previousWords.length > 1 && isHouseNumber(previousWords[0]);
    return !(followsStreetLine && isHouseNumber(words.join(' ')));
  });
}

function isTower([firstWord = '']: Segment): boolean {
  return TOWER_PATTERN.test(firstWord);
}

/** The number of "Calle 5 Norte", "Route 9" or "HC 2" names a street or a mail route. */
function hasHouseNumber(
  words: Segment,
  {street, numberIndex = 0, startIndex, endIndex}: Span,
): boolean {
  return (
    street.baseName !== '' &&
    !LEADING_STREET_TYPES.has(street.fullName) &&
    !LEADING_STREET_TYPES.has(words.slice(startIndex, numberIndex).join(' ')) &&
    !OTHER_NUMBER_PATTERN.test(words.slice(0, numberIndex + 1).join(' ')) &&
    parseStreetName(words.slice(startIndex, endIndex)).streetType !== 'route'
  );
}

/** Without address points to decide, it takes the most likely reading of a segment. */
function findNumberedSpan(
  words: Segment,
  isLastSegment: boolean,
): Span | undefined {
  const spans = listNumberedSpans(words).filter(span =>
    hasHouseNumber(words, span),
  );
  // Where no other segment can hold the city, it follows the street's type: "12 Oak St Newport".
  const isCityInline = isLastSegment && isHouseNumber(words[0]);
  return spans.find(span => span.isPartial === isCityInline) ?? spans[0];
}

function findStreetLine(segments: Segment[]): {words: Segment; span: Span} {
  const numberedLines = segments
    .filter(
      words => isUrbanization(words) || !(isLandmark(words) || isTower(words)),
    )
    .flatMap(words => {
      const span = findNumberedSpan(words, words === segments.at(-1));
      return span ? {words, span} : [];
    });
  const numberedLine =
    numberedLines.find(
      ({words, span}) => span.street.streetType && !isLandmark(words),
    ) ?? numberedLines[0];
  if (numberedLine) {
    return numberedLine;
  }
  const [words = []] = segments;
  const street = parseStreetName(isLandmark(words) ? words.slice(1) : words);
  return {
    words,
    span: {
      numberText: '',
      street,
      startIndex: 0,
      endIndex: words.length,
      isPartial: false,
    },
  };
}

/** A single letter is a door. */
function isArea(words: Segment): boolean {
  return (
    words.length > 0 &&
    !/^[a-z]$/.test(words.join(' ')) &&
    !CORNER_PATTERN.test(words[0] ?? '')
  );
}

function isRequiredArea(words: Segment): boolean {
  return (
    isTower(words) ||
    /\d/.test(words.join('')) ||
    (isLandmark(words) && !CONDOMINIUM_PATTERN.test(words[0] ?? ''))
  );
}

function createAreaKey(words: Segment): string {
  const {city, cityType} = parseCityName(
    isLandmark(words) ? words.slice(1) : words,
  );
  return city + cityType;
}

export function parseBuilding(address: Address, country: string): Building {
  const {addressText, postalCode} = normalizeAddress(address, country);
  const parsedSegments = joinLoneNumbers(
    removeBareUnits(removeState(splitAddressText(addressText))),
  );
  // Nothing is left of a PO box, or of a text above the parser's limits.
  const segments =
    parsedSegments.length > 0
      ? parsedSegments
      : [[splitWords(addressText).join('')]];
  const {words, span} = findStreetLine(segments);
  const {baseName, fullName, streetType, directional} = span.street;
  const areaSegments = segments
    .flatMap(segment =>
      segment === words
        ? [words.slice(0, span.startIndex), words.slice(span.endIndex)]
        : [segment],
    )
    .filter(isArea);
  const markers = [
    ...addressText.matchAll(MARKER_PATTERN),
    ...(span.numberText ? [] : addressText.matchAll(BOX_PATTERN)),
  ].map(([, value = '']) => value.replace(',', '.'));
  const areas = [...markers, ...areaSegments.map(createAreaKey)];
  const streetText =
    streetType === 'route'
      ? baseName + directional
      : createNameKey(fullName.split(' '));
  return {
    houseNumber: span.numberText,
    streetName: baseName,
    streetType,
    directional,
    streetCode: [
      baseName.match(/\d+(?:[a-z]$)?/g),
      fullName.match(/\b[a-z]\b/g),
    ]
      .flat()
      .join(''),
    areas,
    requiredAreas: [
      ...markers,
      ...areaSegments.filter(isRequiredArea).map(createAreaKey),
    ],
    postalCode,
    text: streetText + areas.join(''),
  };
}
