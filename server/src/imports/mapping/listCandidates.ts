import {
  getComparisonKey,
  hasCodeColumn,
  parseDecimal,
  type ColumnField,
} from '@tramo/domain';
import {findUnitFactor} from '../parsing/units.ts';
import type {FileColumn} from './fileColumns.ts';
import {findParty, type Party} from './headerParties.ts';
import {matchHeader, type HeaderMatch} from './matchHeader.ts';
import type {SavedMapping} from './savedChoices.ts';
import {
  fitsValues,
  holdsMostly,
  isStreetAddress,
  type MappingContext,
} from './valueChecks.ts';

const OUNCES_PER_POUND = 16;
const PREFIXED_CODE = /^[A-Z]{1,5}-?\d{3,}$/;

/** A column with the one meaning that its header and its values agree on. */
export interface Candidate extends HeaderMatch {
  column: FileColumn;
  isSaved: boolean;
}

function createCandidate(
  column: FileColumn,
  field: ColumnField,
  source: 'saved' | 'values',
): Candidate {
  return {
    column,
    field,
    nameIndex: 0,
    party: findParty(column.header),
    isSaved: source === 'saved',
    isAmbiguous: source === 'values',
  };
}

/** In "Sender, Phone, Recipient, Phone", each repeated header belongs to the party before it. */
function findInheritedParty(column: FileColumn, columns: FileColumn[]): Party {
  const key = getComparisonKey(column.header);
  const isRepeated = columns.some(
    other => other !== column && getComparisonKey(other.header) === key,
  );
  const precedingColumns = isRepeated ? columns.slice(0, column.index) : [];
  return (
    precedingColumns
      .map(({header}) => findParty(header))
      .findLast(party => party !== 'unstated') ?? 'unstated'
  );
}

function matchColumn(column: FileColumn, context: MappingContext): Candidate[] {
  const match = matchHeader(column.header).find(other =>
    fitsValues(other, column, context),
  );
  if (!match) {
    return [];
  }
  const party =
    match.party === 'unstated'
      ? findInheritedParty(column, context.columns)
      : match.party;
  return [{...match, party, column, isSaved: false}];
}

function findWeightColumn(
  candidates: Candidate[],
  factor: number,
): Candidate | undefined {
  return candidates.find(
    ({field, column}) =>
      field === 'weightLb' &&
      findUnitFactor(field, matchHeader(column.header)[0]?.unitName ?? '') ===
        factor,
  );
}

/** Ounces add to a column of pounds, unless they are the same weights in another unit. */
function markAddedOunces(candidates: Candidate[]): Candidate[] {
  const pounds = findWeightColumn(candidates, 1);
  const ounces = findWeightColumn(candidates, 1 / OUNCES_PER_POUND);
  if (!pounds || !ounces || ounces.isSaved) {
    return candidates;
  }
  const repeatsPounds = ounces.column.values.every(
    (value, index) =>
      Math.abs(
        parseDecimal(value) -
          parseDecimal(pounds.column.values[index] ?? '') * OUNCES_PER_POUND,
      ) < 1,
  );
  return candidates.map(candidate =>
    candidate === ounces && !repeatsPounds
      ? {...candidate, field: 'weightOunces'}
      : candidate,
  );
}

/** Finds the address and the code of a file whose headers name none. */
function inferCandidates(
  unknownColumns: FileColumn[],
  fields: ColumnField[],
): Candidate[] {
  return unknownColumns.flatMap(column => {
    if (
      !fields.includes('addressText') &&
      holdsMostly(column, isStreetAddress)
    ) {
      return createCandidate(column, 'addressText', 'values');
    }
    return !hasCodeColumn(fields) &&
      column.index === 0 &&
      holdsMostly(column, value => PREFIXED_CODE.test(value))
      ? createCandidate(column, 'trackingCode', 'values')
      : [];
  });
}

export function listCandidates(
  context: MappingContext,
  savedMapping: SavedMapping,
): Candidate[] {
  const candidates = context.columns.flatMap(column => {
    const field = savedMapping[column.key];
    if (field === undefined) {
      return matchColumn(column, context);
    }
    return field ? createCandidate(column, field, 'saved') : [];
  });
  const unknownColumns = context.columns.filter(
    ({header, key}) =>
      header &&
      !(key in savedMapping) &&
      matchHeader(header).length === 0 &&
      ['unstated', 'destination'].includes(findParty(header)),
  );
  return [
    ...markAddedOunces(candidates),
    ...inferCandidates(
      unknownColumns,
      candidates.map(({field}) => field),
    ),
  ];
}
