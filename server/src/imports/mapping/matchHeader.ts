import {
  getComparisonKey,
  groupBy,
  isMeasure,
  type ColumnField,
} from '@tramo/domain';
import {listUnitNames} from '../parsing/units.ts';
import {AMBIGUOUS_HEADER_NAMES, HEADER_NAMES} from './headerNames.ts';
import {
  findParty,
  QUALIFIERS,
  selectParty,
  splitWords,
  type Party,
} from './headerParties.ts';

const FILLER_WORD =
  /^(de|del|la|el|para|of|the|required|optional|obligatorio|requerido|opcional)$/;
const NUMBER_WORD = /^(number|numero|num|nro|nr|n)$/;
const BRACKETED_REMARK = /^(.+)[([]([^()[\]]*)[)\]]\W*$/;
const MAX_HEADER_LENGTH = 100;
const MAX_QUALIFIER_COUNT = 3;
/** "To name" is the recipient's, whereas "assign to" and "notes to buyer" are not. */
const PREFIXES = [...QUALIFIERS, {key: 'to', party: 'destination' as const}];

export interface HeaderMatch {
  field: ColumnField;
  /** The position of the name in its field's list. */
  nameIndex: number;
  party: Party;
  isAmbiguous: boolean;
  unitName?: string;
}

/** Makes "Número de la guía" and "N° guía" equal. */
function getHeaderKey(header: string): string {
  return splitWords(header)
    .filter(word => !FILLER_WORD.test(word))
    .map(word => word.replace(NUMBER_WORD, 'no'))
    .join('');
}

function listUnitMatches(
  match: HeaderMatch & {key: string},
): (HeaderMatch & {key: string})[] {
  const unitNames = isMeasure(match.field) ? listUnitNames(match.field) : [];
  return [
    {...match, unitName: unitNames.find(unitName => unitName === match.key)},
    ...unitNames.flatMap(unitName =>
      ['', 'in', 'en'].map(preposition => ({
        ...match,
        key: match.key + preposition + unitName,
        unitName,
      })),
    ),
  ];
}

function listMatches(
  namesByField: Partial<Record<ColumnField, string>>,
  isAmbiguous: boolean,
): (HeaderMatch & {key: string})[] {
  return Object.entries(namesByField).flatMap(([field, names]) =>
    names.split(',').flatMap((name, nameIndex) =>
      // The second key serves a header without word breaks, such as NUMERODEGUIA.
      [...new Set([getHeaderKey(name), getComparisonKey(name)])].flatMap(key =>
        listUnitMatches({
          key,
          field: field as ColumnField,
          nameIndex,
          party: 'unstated',
          isAmbiguous,
        }),
      ),
    ),
  );
}

const MATCHES_BY_KEY = groupBy(
  [
    ...listMatches(HEADER_NAMES, false),
    ...listMatches(AMBIGUOUS_HEADER_NAMES, true),
  ],
  match => match.key,
);

/** "Customer ID" and "Location code" identify something other than the order. */
function qualifyMatches(matches: HeaderMatch[], party: Party): HeaderMatch[] {
  return matches
    .filter(({field, isAmbiguous}) => !(isAmbiguous && field === 'orderNumber'))
    .map(match => ({...match, party: selectParty([party, match.party])}));
}

function matchKey(key: string, qualifierCount = 0): HeaderMatch[] {
  const matches = MATCHES_BY_KEY.get(key);
  if (matches || qualifierCount === MAX_QUALIFIER_COUNT) {
    return matches ?? [];
  }
  return [
    ...PREFIXES.filter(prefix => key.startsWith(prefix.key)).map(prefix => ({
      party: prefix.party,
      name: key.slice(prefix.key.length),
    })),
    ...QUALIFIERS.filter(suffix => key.endsWith(suffix.key)).map(suffix => ({
      party: suffix.party,
      name: key.slice(0, -suffix.key.length),
    })),
  ].flatMap(({party, name}) =>
    qualifyMatches(matchKey(name, qualifierCount + 1), party),
  );
}

/** Returns the possible meanings of `header`, the most likely first. */
export function matchHeader(header: string): HeaderMatch[] {
  if (header.length > MAX_HEADER_LENGTH) {
    return [];
  }
  const matches = matchKey(getHeaderKey(header));
  const [, name, remark = ''] = BRACKETED_REMARK.exec(header) ?? [];
  if (matches.length > 0 || !name) {
    return matches;
  }
  const party = findParty(remark);
  // The remark of a weight or a volume can be a unit that has no conversion.
  return party === 'unstated'
    ? matchHeader(name).filter(
        ({field, unitName}) => !isMeasure(field) || unitName,
      )
    : qualifyMatches(matchHeader(name), party);
}

/** Returns the field that `header` names, whatever its column holds. */
export function findHeaderField(header: string): ColumnField | undefined {
  return matchHeader(header).find(match => !match.isAmbiguous)?.field;
}

export function countRecognizedFields(headers: string[]): number {
  return new Set(headers.flatMap(header => matchHeader(header)[0]?.field ?? []))
    .size;
}
