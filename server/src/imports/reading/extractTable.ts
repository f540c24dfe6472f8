import {
  foldText,
  formatCell,
  getComparisonKey,
  getElement,
  listMissingFields,
  truncateText,
  type Cell,
  type ColumnMapping,
} from '@tramo/domain';
import {
  countRecognizedFields,
  detectColumnMapping,
} from '../parsing/columnMapping.ts';
import {isQuantityText} from '../parsing/parseQuantity.ts';
import {isUnitName} from '../parsing/units.ts';
import {HEADER_SEARCH_ROW_COUNT, listFilledCells, type Sheet} from './sheet.ts';

const MAX_HEADER_LENGTH = 200;
const COUNTED_NOUN =
  '(shipments|orders|rows|boxes|packages|weight|envios|pedidos|filas|registros|cajas|bultos|paquetes|peso)';
const TOTAL_LABEL = new RegExp(
  `^(grand |gran |sub-?)?(totals?|totales|suma?)( general| (de )?${COUNTED_NOUN})?(:|:? \\(?\\d[\\d.,]*( \\w+)?\\)?)?$`,
);
const COUNT_TEXT = new RegExp(`^\\d+ ${COUNTED_NOUN}$`);

export interface Table {
  /** One per column; blank where the file has none. */
  headers: string[];
  rows: Cell[][];
  /** The number of cells of a row whose values are under their headers. */
  alignedLength: number;
  /** Titles, totals and unfilled rows. */
  omittedRows: Cell[][];
}

/** Returns true for a row with a code, a house number or a quantity, which a header lacks. */
function hasNumericData(cells: string[]): boolean {
  return cells.some(cell => /\d{3}|^\d/.test(cell));
}

/** Returns where the table starts, and whether its first row is a header. */
function findTableStart(rows: Cell[][]): {index: number; hasHeader: boolean} {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(listFilledCells);
  const minWidth = Math.max(...candidates.map(cells => cells.length)) / 2;
  // "Name: Acme, Phone: 555-0100" has two known labels, and is not a header.
  const fieldCounts = candidates.map(
    cells => countRecognizedFields(cells) - (hasNumericData(cells) ? 1 : 0),
  );
  const headerIndex = fieldCounts.indexOf(Math.max(2, ...fieldCounts));
  if (headerIndex >= 0) {
    return {index: headerIndex, hasHeader: true};
  }
  const index = candidates.findIndex(cells => cells.length > minWidth);
  const hasHeader = !hasNumericData(getElement(candidates, index));
  return {index: hasHeader ? index : 0, hasHeader};
}

/** Tells a title from a shipment that sorting moved above the header. */
function isShipmentRow(row: Cell[], mapping: ColumnMapping): boolean {
  const trackingCode = formatCell(row[mapping.indexOf('trackingCode')]);
  const addressText = formatCell(row[mapping.indexOf('addressText')]);
  return (
    /\d/.test(trackingCode) &&
    !trackingCode.includes(' ') &&
    addressText.includes(' ') &&
    listFilledCells(row).length > mapping.filter(Boolean).length / 2
  );
}

/** Returns true for a row of a form that has only its preprinted value, such as a line number. */
function isUnfilledRow(row: Cell[], mapping: ColumnMapping): boolean {
  return (
    listFilledCells(row).length === 1 &&
    listMissingFields(mapping).length === 0 &&
    mapping[row.findIndex(cell => cell !== '')] === null &&
    // A shipment that uses another delimiter is also one cell.
    !/[,;| ]/.test(row.join(''))
  );
}

function isUnitsRow(row: Cell[]): boolean {
  const cells = listFilledCells(row).filter(getComparisonKey);
  return (
    cells.length > 0 &&
    cells.every(cell => isUnitName(cell) || /^[([]\D+[)\]]$/.test(cell))
  );
}

/** A totals row has a label, and then only quantities, counts and formula errors. */
function isTotalsRow(row: Cell[]): boolean {
  const labelIndex = row.findIndex(
    cell => cell !== '' && !isQuantityText(String(cell)),
  );
  return (
    TOTAL_LABEL.test(foldText(String(row[labelIndex]))) &&
    listFilledCells(row.slice(labelIndex + 1)).every(
      cell =>
        isQuantityText(cell) ||
        cell.startsWith('#') ||
        COUNT_TEXT.test(foldText(cell)),
    )
  );
}

function repeatsHeader(row: Cell[], headerKeys: string[]): boolean {
  return (
    headerKeys.length > 0 &&
    headerKeys.every(
      (key, index) => getComparisonKey(String(row[index] ?? '')) === key,
    )
  );
}

function measureAlignedLength(
  headerRow: Cell[],
  rows: Cell[][],
  {hasUnquotedDelimiters}: Sheet,
): number {
  const lengths = rows
    .map(row => row.length)
    .sort((first, second) => first - second);
  if (headerRow.length === 0) {
    return lengths[Math.floor((lengths.length - 1) / 2)] ?? 0;
  }
  // Some exports end every row, except the header, with a delimiter.
  const hasTrailingDelimiter =
    !hasUnquotedDelimiters &&
    rows.length > 1 &&
    rows.every(row => row.length > headerRow.length && row.at(-1) === '');
  return headerRow.length + (hasTrailingDelimiter ? 1 : 0);
}

/** Separates a sheet's shipments from its titles, headers, units and totals. */
export function extractTable(sheet: Sheet): Table {
  const {index, hasHeader} = findTableStart(sheet.rows);
  const headerRow = hasHeader ? getElement(sheet.rows, index) : [];
  const bodyRows = sheet.rows.slice(hasHeader ? index + 1 : index);
  const unitsRow = bodyRows.slice(0, 1).find(isUnitsRow);
  const mapping = detectColumnMapping(headerRow.map(String));
  const omittedBodyRows = new Set(
    bodyRows.filter(row => isTotalsRow(row) || isUnfilledRow(row, mapping)),
  );
  const headerKeys = headerRow.map(cell => getComparisonKey(String(cell)));
  const upperRows = sheet.rows.slice(0, index);
  const displacedRows = upperRows.filter(row => isShipmentRow(row, mapping));
  const rows = [...displacedRows, ...bodyRows].filter(
    row =>
      row !== unitsRow &&
      !omittedBodyRows.has(row) &&
      !repeatsHeader(row, headerKeys),
  );

  const alignedLength = measureAlignedLength(headerRow, rows, sheet);
  const headers = Array.from(
    {length: headerRow.length || alignedLength},
    (_, column) =>
      truncateText(
        listFilledCells([headerRow[column] ?? '', unitsRow?.[column] ?? ''])
          .join(' ')
          .replace(/\n/g, ' '),
        MAX_HEADER_LENGTH,
      ),
  );
  return {
    headers,
    rows,
    alignedLength,
    omittedRows: [
      ...upperRows.filter(row => !displacedRows.includes(row)),
      ...omittedBodyRows,
    ],
  };
}
