import {
  createUrbanizationKey,
  isUrbanization,
  type StreetName,
} from '@tramo/domain';
import type {Candidate} from './candidateQueries.ts';

/** In shorter names, one or two edits give another real name: Elm and Elk, Maple and Apple. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

type Part = 'streetType' | 'directional' | 'city' | 'cityType';

/** A part is omitted when only one side has it, and in conflict when the two sides differ. */
export type Difference =
  | `${Part}Omitted`
  | `${Part}Conflict`
  | 'urbanizationUnconfirmed'
  | 'urbanizationConflict'
  | 'postalCodeConflict'
  | 'mailingCity'
  | 'nearbyLocality'
  | 'wording'
  | 'oneTypo'
  | 'twoTypos'
  | 'relatedName'
  | 'unmatchedWord'
  | 'otherName'
  | 'partialLine';

function comparePart(
  part: Part,
  first: string,
  second: string,
): Difference | null {
  if (first === second) {
    return null;
  }
  return first && second ? `${part}Conflict` : `${part}Omitted`;
}

function extractNumbers({baseName}: StreetName): string | undefined {
  return baseName.match(/\d+([a-z]$)?/g)?.join();
}

function hasSameLetters(first: string, second: string): boolean {
  return [...first].sort().join('') === [...second].sort().join('');
}

function collapseDoubleLetters(name: string): string {
  return name.replace(/(.)\1/g, '$1');
}

/** Levenshtein distance counts two edits for swapped letters, and for doubling the wrong letter. */
function isTransposition(first: string, second: string): boolean {
  return (
    hasSameLetters(first, second) ||
    collapseDoubleLetters(first) === collapseDoubleLetters(second)
  );
}

function compareNames(candidate: Candidate): Difference | null {
  const {street} = candidate.hypothesis.line;
  if (candidate.editDistance === 0) {
    return street.fullName === candidate.fullName ? null : 'wording';
  }

  const nameLength = Math.max(
    street.baseName.length,
    candidate.baseName.length,
  );
  if (extractNumbers(street) !== extractNumbers(candidate)) {
    return 'otherName';
  }
  if (
    isTransposition(street.baseName, candidate.baseName) ||
    isTransposition(street.fullName, candidate.fullName) ||
    (candidate.editDistance === 1 && nameLength >= MIN_LENGTH_FOR_ONE_EDIT)
  ) {
    return 'oneTypo';
  }
  return nameLength >= MIN_LENGTH_FOR_TWO_EDITS ? 'twoTypos' : 'otherName';
}

function compareUrbanizations({
  hypothesis,
  urbanization,
}: Candidate): Difference | null {
  const segments = hypothesis.split.streetSegments;
  // People often write the urbanization's name without "Urb".
  if (
    urbanization &&
    segments.map(createUrbanizationKey).includes(urbanization)
  ) {
    return null;
  }
  return urbanization && segments.some(isUrbanization)
    ? 'urbanizationConflict'
    : 'urbanizationUnconfirmed';
}

/** A postal code without address points, such as one for PO boxes, adds no penalty to a candidate. */
function comparePostalCodes({
  hypothesis: {postalArea},
  locality: {postalCode},
}: Candidate): Difference | null {
  return postalArea.localities.length > 0 &&
    postalCode &&
    postalCode !== postalArea.postalCode
    ? 'postalCodeConflict'
    : null;
}

/** One post office can serve several towns, whose mail then carries the name of the office's town. */
function isServedByNamedCity({
  hypothesis: {split, postalArea},
  locality,
}: Candidate): boolean {
  return (
    locality.city !== split.city &&
    locality.postalCode === postalArea.postalCode &&
    postalArea.localities.some(({city}) => city && city === split.city)
  );
}

function compareLocalities(candidate: Candidate): (Difference | null)[] {
  const {split, isNearbySearch} = candidate.hypothesis;
  if (isNearbySearch) {
    return ['nearbyLocality'];
  }
  if (candidate.locality.city && isServedByNamedCity(candidate)) {
    return ['mailingCity'];
  }
  return [
    comparePart('city', split.city, candidate.locality.city) ??
      comparePart('cityType', split.cityType, candidate.locality.cityType),
    comparePostalCodes(candidate),
  ];
}

function listUnmatchedWords(
  street: StreetName,
  candidate: StreetName,
): Difference[] {
  const candidateWords = candidate.fullName.split(' ');
  return street.fullName
    .split(' ')
    .filter(word => !candidateWords.includes(word))
    .map(() => 'unmatchedWord');
}

function compareStreets(candidate: Candidate): (Difference | null)[] {
  const {street} = candidate.hypothesis.line;
  if (candidate.comparison === 'related') {
    return ['relatedName', ...listUnmatchedWords(street, candidate)];
  }
  return [
    compareNames(candidate),
    comparePart('streetType', street.streetType, candidate.streetType),
    comparePart('directional', street.directional, candidate.directional),
  ];
}

/** Lists the ways in which a stored street differs from the address, apart from the house number. */
export function compareCandidate(candidate: Candidate): Difference[] {
  const {isPartial} = candidate.hypothesis.line;
  const differences: (Difference | null)[] = [
    ...compareStreets(candidate),
    ...compareLocalities(candidate),
    compareUrbanizations(candidate),
    isPartial ? 'partialLine' : null,
  ];
  return differences.filter(difference => difference !== null);
}
