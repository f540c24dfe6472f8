import {
  DomainError,
  foldText,
  formatCell,
  getComparisonKey,
  getElement,
  hasCodeColumn,
  type Cell,
  type ColumnMapping,
} from '@tramo/domain';
import {findHeaderField} from '../mapping/matchHeader.ts';
import {getLayoutKey} from '../mapping/savedChoices.ts';
import {isQuantityText} from '../parsing/parseQuantity.ts';
import {isUnitName} from '../parsing/units.ts';
import {
  composeHeader,
  findHeaderIndex,
  isGroupRow,
  NO_HEADER_INDEX,
  startsWithLabel,
} from './findHeader.ts';
import {HEADER_SEARCH_ROW_COUNT, listFilledCells, type Sheet} from './sheet.ts';

const COUNTED_NOUN =
  '(shipments|orders|rows|boxes|packages|weight|envios|pedidos|filas|registros|cajas|bultos|paquetes|peso)';
const TOTAL_LABEL = new RegExp(
  `^(grand |gran |sub-?)?(totals?|totales|suma?)( general| (de )?${COUNTED_NOUN})?(:|:? \\(?\\d[\\d.,]*( \\w+)?\\)?)?$`,
);
const COUNT_TEXT = new RegExp(`^\\d+ ${COUNTED_NOUN}$`);
const RECORD_COUNT_TEXT = /^\d+ (record|registro|row|fila)\(?s?\b/i;

export interface Table {
  /** One per column; blank where the file has none. */
  headers: string[];
  rows: Cell[][];
  rowNumbers: Sheet['rowNumbers'];
  /** 0 when the file has no header. */
  headerRow: number;
  headerCandidates: {row: number; cells: Cell[]}[];
  layoutKey: string;
  /** The number of cells of a row whose values are under their headers. */
  alignedLength: number;
  /** Titles, totals and unfilled rows. */
  omittedRows: Cell[][];
}

export interface HeaderChoice {
  /** The header's row number, or 0 for none. When absent, the header is detected. */
  headerRow?: number;
  knownLayoutKeys: string[];
}

function resolveHeaderIndex(
  {rows, rowNumbers}: Sheet,
  {headerRow, knownLayoutKeys}: HeaderChoice,
): number {
  if (headerRow === undefined) {
    return findHeaderIndex(rows, knownLayoutKeys);
  }
  if (headerRow === 0) {
    return NO_HEADER_INDEX;
  }
  const index = rowNumbers.slice(0, -1).indexOf(headerRow);
  if (index < 0) {
    throw new DomainError(
      'invalid_request',
      `Expected a filled row with data below it: headerRow=${headerRow}`,
      {fields: ['headerRow']},
    );
  }
  return index;
}

/** Tells a title from a shipment that sorting moved above the header. */
function isShipmentRow(row: Cell[], mapping: ColumnMapping): boolean {
  const trackingCode = formatCell(
    row[mapping.indexOf('trackingCode')] || row[mapping.indexOf('orderNumber')],
  );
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
    hasCodeColumn(mapping) &&
    mapping.includes('addressText') &&
    mapping[row.findIndex(cell => cell !== '')] === null &&
    // A shipment that uses another delimiter is also one cell.
    !/[,;| ]/.test(row.join(''))
  );
}

/** Returns the last rows that have a label or a record count in place of an address, such as "Recibido por:". */
function listFooterRows(rows: Cell[][], mapping: ColumnMapping): Cell[][] {
  if (!mapping.includes('addressText')) {
    return [];
  }
  const lastDataIndex = rows.findLastIndex(row => {
    const cells = listFilledCells(row);
    const hasAddress = row.some(
      (cell, index) =>
        mapping[index] === 'addressText' &&
        /\p{L}/u.test(String(cell)) &&
        !startsWithLabel(String(cell)),
    );
    return (
      hasAddress ||
      !(
        startsWithLabel(cells[0] ?? '') ||
        RECORD_COUNT_TEXT.test(cells.join(' '))
      )
    );
  });
  return rows.slice(lastDataIndex + 1);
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

/** Separates a sheet's shipments from its titles, headers, units, totals and footer. */
export function extractTable(sheet: Sheet, headerChoice: HeaderChoice): Table {
  const index = resolveHeaderIndex(sheet, headerChoice);
  const headerRow = sheet.rows[index] ?? [];
  const upperRows = sheet.rows.slice(0, Math.max(index, 0));
  const bodyRows = sheet.rows.slice(index + 1);
  const mapping = headerRow.map(cell => findHeaderField(String(cell)) ?? null);
  const displacedRows = upperRows.filter(row => isShipmentRow(row, mapping));
  const titleRows = upperRows.filter(row => !displacedRows.includes(row));
  const groupRow = titleRows.slice(-1).find(row => isGroupRow(row, headerRow));
  const unitsRow = bodyRows.slice(0, 1).find(isUnitsRow);
  const omittedBodyRows = new Set([
    ...bodyRows.filter(row => isTotalsRow(row) || isUnfilledRow(row, mapping)),
    ...listFooterRows(bodyRows, mapping),
  ]);
  const headerKeys = headerRow.map(cell => getComparisonKey(String(cell)));
  const rows = [...displacedRows, ...bodyRows].filter(
    row =>
      row !== unitsRow &&
      !omittedBodyRows.has(row) &&
      !repeatsHeader(row, headerKeys),
  );

  const dataRows = new Set(rows);
  const numberedRows = sheet.rows.map((cells, rowIndex) => ({
    row: getElement(sheet.rowNumbers, rowIndex),
    cells,
  }));
  const alignedLength = measureAlignedLength(headerRow, rows, sheet);
  const headers = Array.from(
    {length: headerRow.length || alignedLength},
    (_, column) => composeHeader(column, {groupRow, headerRow, unitsRow}),
  );
  return {
    headers,
    rows,
    rowNumbers: numberedRows
      .filter(({cells}) => dataRows.has(cells))
      .map(({row}) => row),
    headerRow: sheet.rowNumbers[index] ?? 0,
    headerCandidates: numberedRows
      .slice(0, -1)
      .slice(0, HEADER_SEARCH_ROW_COUNT),
    layoutKey: getLayoutKey(index === NO_HEADER_INDEX ? headers : headerRow),
    alignedLength,
    omittedRows: [...titleRows, ...omittedBodyRows],
  };
}
