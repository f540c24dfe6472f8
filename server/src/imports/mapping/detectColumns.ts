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

/** What the second best column of a field becomes. Beside "Ciudad", "Localidad" is a neighborhood. */
const RUNNER_UP_FIELDS: Partial<Record<ColumnField, ColumnField>> = {
  recipientName: 'alternateName',
  phone: 'alternatePhone',
  city: 'addressDetail',
};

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
    // A blank phone falls back row by row, so the preferred column can stay.
    !isFilled(candidate) && field !== 'phone',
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

/** The buyer's phone can reach the stop, whereas the buyer's name and city do not describe it. */
function findRunnerUp([, ...losers]: Candidate[]): Candidate[] {
  const runnerUp = losers.find(
    loser =>
      isFilled(loser) &&
      !loser.isAmbiguous &&
      (loser.party !== 'buyer' || loser.field === 'phone'),
  );
  const field = runnerUp && RUNNER_UP_FIELDS[runnerUp.field];
  return field ? [{...runnerUp, field}] : [];
}

function groupByField(candidates: Candidate[]): Map<ColumnField, Candidate[]> {
  return groupBy(candidates, ({field}) => field);
}

function assignFields(
  candidates: Candidate[],
  columnCount: number,
): ColumnMapping {
  const runnersUp = [...groupByField(candidates).values()].flatMap(
    findRunnerUp,
  );
  const mapping: ColumnMapping = Array.from({length: columnCount}, () => null);
  for (const [field, rivals] of groupByField([...runnersUp, ...candidates])) {
    const savedFirst = [...rivals].sort(
      (first, second) => Number(second.isSaved) - Number(first.isSaved),
    );
    for (const {column} of selectWinners(field, savedFirst)) {
      mapping[column.index] = field;
    }
  }
  // A fallback takes the place of a field that has no column.
  for (const [field, fallbackField] of Object.entries(FALLBACK_FIELDS) as [
    ColumnField,
    ColumnField,
  ][]) {
    if (mapping.includes(fallbackField) && !mapping.includes(field)) {
      mapping[mapping.indexOf(fallbackField)] = field;
    }
  }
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
