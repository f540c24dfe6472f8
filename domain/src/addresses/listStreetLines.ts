import {parseHouseNumber, type HouseNumber} from './houseNumbers.ts';
import {
  MAX_STREET_NAME_LENGTH,
  parseStreetName,
  type StreetName,
} from './parseStreetName.ts';
import {isLandmark, type Segment} from './segments.ts';
import {
  DIRECTIONALS,
  LEADING_STREET_TYPES,
  TRAILING_STREET_TYPES,
} from './vocabulary.ts';

/** Bounds the work for a text with many numbers. A real address has two or three street lines. */
const MAX_STREET_LINE_COUNT = 8;
/** A public space usually shares its name with a street beside it. */
const PUBLIC_SPACE_PATTERN = / (?:commons?|green|mall|park)$/;

/** One way to read a house number and a street from an address. */
export interface StreetLine {
  houseNumber: HouseNumber | null;
  street: StreetName;
  /** Words that can belong to the street or the number were left out. */
  isPartial: boolean;
  /** Text follows that can be the name of a city. */
  hasTrailingText: boolean;
}

/** A possible street line within a segment. `endIndex` is the index of the first word after it. */
export interface Span {
  numberText: string;
  numberIndex?: number;
  street: StreetName;
  startIndex: number;
  endIndex: number;
  isPartial: boolean;
}

export function isHouseNumber(word = ''): boolean {
  return /\d/.test(word) && parseHouseNumber(word) !== null;
}

/** Joins a house number that stands between commas to its street: "Calle Luna, 254" and "151, Morse St". */
export function joinLoneNumbers(segments: Segment[]): Segment[] {
  const joinedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    if (
      previous &&
      (isHouseNumber(previous.join(' ')) ||
        (isHouseNumber(segment.join(' ')) && !isHouseNumber(previous[0])))
    ) {
      previous.push(...segment);
    } else {
      joinedSegments.push([...segment]);
    }
  }
  return joinedSegments;
}

function skipDirectional(words: Segment, index: number): number {
  return DIRECTIONALS.has(words[index] ?? '') ? index + 1 : index;
}

/** "254 Calle Luna". The street can also end at its type or route number: "28 Cross St side door". */
function listNumberFirstSpans(words: Segment): Span[] {
  const numberIndex = words.findIndex(word => isHouseNumber(word));
  const numberText = words[numberIndex];
  if (!numberText) {
    return [];
  }
  const typeIndex = words
    .map(word => TRAILING_STREET_TYPES.has(word) || isHouseNumber(word))
    .lastIndexOf(true);
  const endIndices = new Set([
    words.length,
    skipDirectional(words, typeIndex + 1),
  ]);
  const spans = [...endIndices].map(endIndex => ({
    numberText,
    numberIndex,
    street: parseStreetName(words.slice(numberIndex + 1, endIndex)),
    startIndex: numberIndex,
    endIndex,
    isPartial: endIndex < words.length,
  }));
  // After other words, only a type shows that a street follows: "Acme 12 Oak St", but "Calle Luna 254 Ponce".
  return spans.filter(({street}) => numberIndex === 0 || street.streetType);
}

/** "Calle Luna 254", "Calle 2 6", "Calle 1 A 17" and "Calle Post 116 Sur". */
function listNumberLastSpans(words: Segment): Span[] {
  if (isHouseNumber(words[0])) {
    return [];
  }
  // A business name can precede the street: "Farmacia Sol Calle Luna 254".
  const typeIndex = words.findIndex(word => LEADING_STREET_TYPES.has(word));
  const startIndices = typeIndex > 0 ? [0, typeIndex] : [0];

  return words.flatMap((word, numberIndex) => {
    const numberEndIndex = numberIndex + (/^[a-z]$/.test(word) ? 2 : 1);
    const numberText = words.slice(numberIndex, numberEndIndex).join('');
    if (!isHouseNumber(numberText)) {
      return [];
    }
    // A single letter after the number is a door, not a directional.
    const endIndex =
      words[numberEndIndex]?.length === 1
        ? numberEndIndex
        : skipDirectional(words, numberEndIndex);
    return startIndices.map(startIndex => ({
      numberText,
      numberIndex,
      street: parseStreetName([
        ...words.slice(startIndex, numberIndex),
        ...words.slice(numberEndIndex, endIndex),
      ]),
      startIndex,
      endIndex,
      isPartial:
        startIndex > 0 ||
        words.slice(endIndex).some(laterWord => isHouseNumber(laterWord)),
    }));
  });
}

export function listNumberedSpans(words: Segment): Span[] {
  return [...listNumberFirstSpans(words), ...listNumberLastSpans(words)];
}

/** "Calle Luna", "Carr 2" and "Currier Park". */
function listUnnumberedSpans(words: Segment): Span[] {
  if (isHouseNumber(words[0])) {
    return [];
  }
  const street = parseStreetName(words);
  const isStreet = words.some(word => isHouseNumber(word))
    ? street.streetType === 'route'
    : street.streetType !== '' || PUBLIC_SPACE_PATTERN.test(street.fullName);
  return isStreet
    ? [
        {
          numberText: '',
          street,
          startIndex: 0,
          endIndex: words.length,
          isPartial: false,
        },
      ]
    : [];
}

/** Lists the street lines that `segments` can hold. The address points decide among them. */
export function listStreetLines(segments: Segment[]): StreetLine[] {
  const joinedSegments = joinLoneNumbers(segments);
  const streetLines = joinedSegments.flatMap((words, segmentIndex) => {
    const isLastSegment = joinedSegments
      .slice(segmentIndex + 1)
      .every(isLandmark);
    return [...listNumberedSpans(words), ...listUnnumberedSpans(words)].map(
      ({numberText, street, endIndex, isPartial}) => ({
        houseNumber: parseHouseNumber(numberText),
        street,
        isPartial,
        hasTrailingText: endIndex < words.length || !isLastSegment,
      }),
    );
  });
  return streetLines
    .filter(
      ({street}) =>
        street.baseName && street.fullName.length <= MAX_STREET_NAME_LENGTH,
    )
    .slice(0, MAX_STREET_LINE_COUNT);
}
