import {
  acceptsSeveralColumns,
  getComparisonKey,
  groupBy,
  REQUIRED_COLUMN_FIELDS,
  type ColumnField,
  type ColumnMapping,
} from '@tramo/domain';
import {matchHeader, type HeaderMatch} from './matchHeader.ts';

/** A client's own choices, by column key. Null ignores the column. */
export type SavedMapping = Record<string, ColumnField | null>;

const SAVED_PRIORITY = Number.MAX_SAFE_INTEGER;

/** Alone, "estado" usually means a status, and "longitud" a length. */
const COMPANION_FIELDS: Partial<Record<ColumnField, ColumnField>> = {
  state: 'city',
  lng: 'lat',
};

export function countRecognizedFields(headers: string[]): number {
  return new Set(headers.flatMap(header => matchHeader(header)?.field ?? []))
    .size;
}

/** Identifies each column across files: by its header or, when that is blank or repeated, by its position. */
function getColumnKeys(headers: string[]): string[] {
  const keys = headers.map(getComparisonKey);
  return keys.map((key, index) =>
    key && keys.indexOf(key) === keys.lastIndexOf(key)
      ? `header:${key}`
      : `position:${index}/${keys.length}:${key}`,
  );
}

export function createSavedMapping(
  headers: string[],
  mapping: ColumnMapping,
): SavedMapping {
  return Object.fromEntries(
    getColumnKeys(headers).map((key, index) => [key, mapping[index] ?? null]),
  );
}

/** A bare "número" or "unit" has a meaning only after the column that it completes. */
function matchByPreviousHeader(
  header: string,
  previousHeader = '',
): HeaderMatch | undefined {
  const key = getComparisonKey(header);
  const previousField = matchHeader(previousHeader)?.field;
  if (previousField === 'weightLb' && /^(unit|unidad|uom)$/.test(key)) {
    return {field: 'weightUnit', priority: 0};
  }
  if (
    previousField === 'addressText' &&
    /^(number|numero|num|nro|no?)$/.test(key)
  ) {
    return {field: 'houseNumber', priority: 0};
  }
  return previousField === 'addressText' && key === 'unit'
    ? {field: 'addressDetail', priority: 0}
    : undefined;
}

function matchHeaders(headers: string[]): (HeaderMatch | undefined)[] {
  const matches = headers.map(
    (header, index) =>
      matchHeader(header) ?? matchByPreviousHeader(header, headers[index - 1]),
  );
  return matches.map(match => {
    const companion = match && COMPANION_FIELDS[match.field];
    return !companion || matches.some(other => other?.field === companion)
      ? match
      : undefined;
  });
}

/** Leaves a required field unmapped when two columns suit it equally, so that the user decides. */
export function detectColumnMapping(
  headers: string[],
  savedMapping: SavedMapping = {},
): ColumnMapping {
  const matches = matchHeaders(headers);
  const candidates = getColumnKeys(headers)
    .flatMap((key, index) => {
      const field = savedMapping[key];
      const match =
        field === undefined
          ? matches[index]
          : field && {field, priority: SAVED_PRIORITY};
      return match ? [{...match, index}] : [];
    })
    .sort((first, second) => second.priority - first.priority);

  const mapping: ColumnMapping = headers.map(() => null);
  for (const [field, columns] of groupBy(candidates, column => column.field)) {
    const isTied = columns[0]?.priority === columns[1]?.priority;
    if (isTied && REQUIRED_COLUMN_FIELDS.includes(field)) {
      continue;
    }
    const chosenColumns = acceptsSeveralColumns(field)
      ? columns
      : columns.slice(0, 1);
    for (const {index} of chosenColumns) {
      mapping[index] = field;
    }
  }
  return mapping;
}
