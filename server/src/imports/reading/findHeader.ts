import {getComparisonKey, truncateText, type Cell} from '@tramo/domain';
import {findParty} from '../mapping/headerParties.ts';
import {
  countRecognizedFields,
  findHeaderField,
} from '../mapping/matchHeader.ts';
import {getLayoutKey} from '../mapping/savedChoices.ts';
import {HEADER_SEARCH_ROW_COUNT, listFilledCells} from './sheet.ts';

const MAX_HEADER_LENGTH = 200;
/** Allows for a few columns that have no header. */
const MIN_HEADER_WIDTH_RATIO = 0.7;
export const NO_HEADER_INDEX = -1;

/** Returns true for "Fecha:" and for "Seller ID : acme". */
export function startsWithLabel(text: string): boolean {
  return /^[^\d:]{2,40}:(\s|$)/.test(text);
}

/** Returns true for a row with a code, a house number or a quantity, which a header lacks. */
function hasNumericData(cells: string[]): boolean {
  return cells.some(cell => /\d{3}|^\d/.test(cell));
}

/** A header can have colons too, but it spans the table and has no values between them. */
function isLetterhead(cells: string[], tableWidth: number): boolean {
  return (
    cells.filter(startsWithLabel).length >= cells.length / 3 &&
    (cells.length < tableWidth ||
      hasNumericData(cells) ||
      cells.every((cell, index) => cell.endsWith(':') === (index % 2 === 0)))
  );
}

function measureWidth(rows: string[][]): number {
  return Math.max(...rows.map(cells => cells.length));
}

/** Prefers a header of `knownLayoutKeys`, then the row with the most known names, then the first one that spans the table. */
export function findHeaderIndex(
  sheetRows: Cell[][],
  knownLayoutKeys: string[],
): number {
  const firstRows = sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownIndex = firstRows.findIndex(row =>
    knownLayoutKeys.includes(getLayoutKey(row)),
  );
  if (knownIndex >= 0) {
    return knownIndex;
  }

  const filledRows = firstRows.map(listFilledCells);
  const rows = filledRows.map(cells =>
    isLetterhead(cells, measureWidth(filledRows)) ? [] : cells,
  );
  const fieldCounts = rows.map(
    cells => countRecognizedFields(cells) - (hasNumericData(cells) ? 1 : 0),
  );
  const recognizedIndex = fieldCounts.indexOf(Math.max(2, ...fieldCounts));
  if (recognizedIndex >= 0) {
    return recognizedIndex;
  }
  if (
    knownLayoutKeys.includes(getLayoutKey((firstRows[0] ?? []).map(() => '')))
  ) {
    return NO_HEADER_INDEX;
  }
  const index = rows.findIndex(
    cells => cells.length > measureWidth(rows) * MIN_HEADER_WIDTH_RATIO,
  );
  return hasNumericData(rows[index] ?? []) ? NO_HEADER_INDEX : index;
}

/** Tells a row of group headers, such as "Billing" and "Shipping", from a title. */
export function isGroupRow(row: Cell[], headerRow: Cell[]): boolean {
  const labels = listFilledCells(row);
  const parties = new Set(
    labels.map(findParty).filter(party => party !== 'unstated'),
  );
  const addressCount = headerRow.filter(
    cell => findHeaderField(String(cell)) === 'addressText',
  ).length;
  const isTitle = labels.length === 1 && row[0] !== '';
  return (
    !isTitle &&
    !labels.some(startsWithLabel) &&
    parties.size >= (addressCount > 1 ? 1 : 2)
  );
}

/** Returns the header at `index`, with the unit below it and the party of the group above it. */
export function composeHeader(
  index: number,
  {
    groupRow = [],
    headerRow,
    unitsRow = [],
  }: {groupRow?: Cell[]; headerRow: Cell[]; unitsRow?: Cell[]},
): string {
  const name = String(headerRow[index] ?? '') || String(groupRow[index] ?? '');
  const unit = String(unitsRow[index] ?? '');
  const group = listFilledCells(groupRow.slice(0, index + 1)).at(-1) ?? '';
  const parts = [
    name,
    getComparisonKey(name).endsWith(getComparisonKey(unit)) ? '' : unit,
    findParty(group) === 'unstated' || findParty(name) !== 'unstated'
      ? ''
      : `(${group.replace(/[()]/g, '')})`,
  ];
  return truncateText(
    listFilledCells(parts).join(' ').replace(/\n/g, ' '),
    MAX_HEADER_LENGTH,
  );
}
