import {
  assertImportLimit,
  cleanCellText,
  DomainError,
  formatCell,
  readCellText,
  truncateText,
  type Cell,
} from '@tramo/domain';
import {findHeaderField} from '../mapping/matchHeader.ts';
import {assertSheetSize, hasContent, type Sheet} from './sheet.ts';

const MAX_DEPTH = 3;
/** Every nested value repeats the keys above it. */
const MAX_PARENT_KEY_LENGTH = 100;
/** Stands for a structure that has no single value, so that a numeric field reports it. */
const NESTED_VALUE = '[…]';

type JsonObject = Record<string, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function convertScalar(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (typeof value === 'string' || typeof value === 'boolean') {
    return readCellText(String(value));
  }
  return value === null ? '' : NESTED_VALUE;
}

function convertValue(value: unknown): Cell {
  return Array.isArray(value)
    ? readCellText(value.map(convertScalar).map(formatCell).join('\n'))
    : convertScalar(value);
}

/** Returns each value under its dotted path, such as `address.city`. */
function flattenObject(
  object: JsonObject,
  path: string[] = [],
): [string, unknown][] {
  return Object.entries(object).flatMap(([key, value]): [string, unknown][] =>
    isObject(value) && path.length < MAX_DEPTH
      ? flattenObject(value, [
          ...path,
          truncateText(key, MAX_PARENT_KEY_LENGTH),
        ])
      : [[cleanCellText([...path, key].join('.')), value]],
  );
}

function convertList(items: unknown[]): Cell[][] {
  assertSheetSize(items.length, 0);
  if (items.every(Array.isArray)) {
    items.forEach(row => assertSheetSize(items.length, row.length));
    return items.map(row => row.map(convertValue)).filter(hasContent);
  }
  const records = items.map(
    item => new Map(flattenObject(isObject(item) ? item : {item})),
  );
  const headers = [...new Set(records.flatMap(record => [...record.keys()]))];
  assertSheetSize(records.length, headers.length);
  const rows = records.map(record =>
    headers.map(header => convertValue(record.get(header) ?? null)),
  );
  return [headers, ...rows].filter(hasContent);
}

function createSheet(name: string, items: unknown[]): Sheet {
  const rows = convertList(items);
  return {name, rows, rowNumbers: rows.map((_, index) => index + 1)};
}

function hasAddressColumn(headers: string[]): boolean {
  return headers.some(header => findHeaderField(header) === 'addressText');
}

/** `JSON.parse` ignores a worker's heap limit, and 10 MB of empty objects take hundreds of MB. Brackets in strings count too. */
function assertContainerCount(text: string): void {
  const openingBracket = /[[{]/g;
  for (let count = 1; openingBracket.test(text); count++) {
    assertImportLimit('jsonContainerCount', count);
  }
}

function parseJson(text: string): unknown {
  assertContainerCount(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DomainError(
      'file_invalid_json',
      `The file is not valid JSON: ${(error as Error).message}`,
    );
  }
}

/** Returns a sheet for each list of records in the document, or for a document that is one shipment. */
export function readJson(text: string): Sheet[] {
  const root = parseJson(text);
  if (!isObject(root)) {
    return Array.isArray(root) ? [createSheet('', root)] : [];
  }
  const sheets = flattenObject(root).flatMap(([name, value]) =>
    Array.isArray(value) && value.some(item => typeof item === 'object')
      ? [createSheet(name, value)]
      : [],
  );
  const hasAddressList = sheets.some(({rows: [headers = []]}) =>
    hasAddressColumn(headers.map(String)),
  );
  const isOneShipment =
    !hasAddressList &&
    hasAddressColumn(flattenObject(root).map(([path]) => path));
  return isOneShipment ? [createSheet('', [root])] : sheets;
}
