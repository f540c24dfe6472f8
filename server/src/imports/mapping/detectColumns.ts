import {
  acceptsSeveralColumns,
  FALLBACK_FIELDS,
  FIELD_PARTS,
  groupBy,
  type ColumnField,
  type ColumnMapping,
} from '@tramo/domain';
import type {Party} from './headerParties.ts';
import {listCandidates, type Candidate} from './listCandidates.ts';
import type {SavedMapping} from './savedChoices.ts';
import type {MappingContext} from './valueChecks.ts';

const PARTY_PREFERENCE: Party[] = [
  'destination',
  'unstated',
  'buyer',
  'billing',
  'origin',
];
const CODE_FIELDS: ColumnField[] = ['trackingCode', 'orderNumber'];

/** Each field, with those that must describe the same party. */
const PARTY_FIELD_GROUPS: [ColumnField, ...ColumnField[]][] = [
  ['recipientName', 'lastName'],
  ['alternateName'],
  ['phone', 'phonePrefix'],
  [
    'addressText',
    ...FIELD_PARTS.addressText,
    'postalCode',
    'country',
    'lat',
    'lng',
  ],
];
const SCHEDULE_FIELDS: ColumnField[] = [
  'serviceDate',
  'window',
  'windowStart',
  'windowEnd',
];

interface DetectedColumns {
  columnMapping: ColumnMapping;
  /** A filled column is unused, or its meaning was chosen among several. Saved choices are not guesses. */
  hasGuess: boolean;
  /** As `hasGuess`, for only the columns that could feed a shipment. */
  hasContestedColumn: boolean;
}

function isFilled({column}: Candidate): boolean {
  return column.values.length > 0;
}

/** Of the billing and sender columns, only a billing phone can serve the stop. */
function isUsable(candidate: Candidate): boolean {
  const {field, party, isSaved} = candidate;
  if (isSaved || (party === 'billing' && field === 'phone')) {
    return true;
  }
  if (CODE_FIELDS.includes(field)) {
    return isFilled(candidate) && party !== 'origin';
  }
  const describesStop = [
    ...PARTY_FIELD_GROUPS.flat(),
    ...SCHEDULE_FIELDS,
  ].includes(field);
  return !describesStop || (party !== 'billing' && party !== 'origin');
}

/** Returns the criteria by which columns compete for a field, the weightiest first. The lower value wins. */
function getSortKeys(candidate: Candidate): number[] {
  const {field, party, isSaved, isAmbiguous, nameIndex} = candidate;
  return [
    !isSaved,
    isAmbiguous,
    party === 'buyer' || party === 'billing',
    // A blank name or phone falls back row by row, so the preferred column can stay.
    !isFilled(candidate) && !(field in FALLBACK_FIELDS),
    PARTY_PREFERENCE.indexOf(party),
    nameIndex,
  ].map(Number);
}

function compareCandidates(first: Candidate, second: Candidate): number {
  const secondKeys = getSortKeys(second);
  return (
    getSortKeys(first)
      .map((key, index) => key - (secondKeys[index] ?? 0))
      .find(Boolean) ?? 0
  );
}

/** Keeps the buyer's city, for example, from completing the recipient's street. `candidates` are sorted. */
function removePartsOfOtherParties(candidates: Candidate[]): Candidate[] {
  const otherParts = PARTY_FIELD_GROUPS.flatMap(
    ([mainField, ...partFields]) => {
      const [winner, ...losers] = candidates.filter(
        ({field}) => field === mainField,
      );
      return candidates.filter(
        ({field, party, isSaved}) =>
          partFields.includes(field) &&
          !isSaved &&
          party !== winner?.party &&
          losers.some(loser => loser.party === party && !loser.isAmbiguous),
      );
    },
  );
  return candidates.filter(candidate => !otherParts.includes(candidate));
}

/** Two equal address columns are left for the user to choose between. */
function selectWinners(
  field: ColumnField,
  candidates: Candidate[],
): Candidate[] {
  const [first, second] = candidates;
  if (
    field === 'addressText' &&
    first &&
    second &&
    compareCandidates(first, second) === 0
  ) {
    return [];
  }
  return acceptsSeveralColumns(field) ? candidates : candidates.slice(0, 1);
}

function assignFields(
  candidates: Candidate[],
  columnCount: number,
): ColumnMapping {
  const mapping: ColumnMapping = Array.from({length: columnCount}, () => null);
  for (const [field, rivals] of groupBy(candidates, ({field}) => field)) {
    for (const {column} of selectWinners(field, rivals)) {
      mapping[column.index] = field;
    }
  }

  function assignRunnerUp(field: ColumnField, secondField: ColumnField): void {
    const runnerUp = candidates.find(
      candidate =>
        candidate.field === field &&
        !mapping[candidate.column.index] &&
        isFilled(candidate) &&
        !candidate.isAmbiguous,
    );
    if (
      runnerUp &&
      (acceptsSeveralColumns(secondField) || !mapping.includes(secondField))
    ) {
      mapping[runnerUp.column.index] = secondField;
    }
  }

  function promoteFallback(field: keyof typeof FALLBACK_FIELDS): void {
    const index = mapping.indexOf(FALLBACK_FIELDS[field]);
    if (index >= 0 && !mapping.includes(field)) {
      mapping[index] = field;
    }
  }

  assignRunnerUp('recipientName', 'alternateName');
  assignRunnerUp('phone', 'alternatePhone');
  // Beside "Ciudad", "Localidad" is a neighborhood.
  assignRunnerUp('city', 'addressDetail');
  promoteFallback('trackingCode');
  promoteFallback('recipientName');
  return mapping;
}

/** Chooses each column's field by the client's saved choices, then by its header and its values. */
export function detectColumns(
  context: MappingContext,
  savedMapping: SavedMapping,
): DetectedColumns {
  const candidates = removePartsOfOtherParties(
    listCandidates(context, savedMapping)
      .filter(isUsable)
      .sort(compareCandidates),
  );
  const columnMapping = assignFields(candidates, context.columns.length);

  const hasContestedColumn = candidates.some(
    candidate =>
      !candidate.isSaved &&
      isFilled(candidate) &&
      (candidate.isAmbiguous || !columnMapping[candidate.column.index]),
  );
  const unusedFields = [null, 'item', ...Object.values(FALLBACK_FIELDS)];
  const hasUnusedColumn = context.columns.some(
    ({index, key, values}) =>
      values.length > 0 &&
      !(key in savedMapping) &&
      unusedFields.includes(columnMapping[index] ?? null),
  );
  return {
    columnMapping,
    hasGuess: hasContestedColumn || hasUnusedColumn,
    hasContestedColumn,
  };
}
