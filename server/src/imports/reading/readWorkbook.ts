import {
  read,
  SSF,
  utils,
  type CellObject,
  type Range,
  type WorkBook,
} from '@e965/xlsx';
import {
  assertImportLimit,
  cleanCellText,
  DomainError,
  formatCell,
  readCellText,
  sumBy,
  type Cell,
} from '@tramo/domain';
import {isQuantityText} from '../parsing/parseQuantity.ts';
import {hasContent, MAX_SHEET_ROW_COUNT, type Sheet} from './sheet.ts';
import {BYTES_PER_MEGABYTE, convertReadError} from './workbookArchive.ts';

const MAX_MERGED_ROW_COUNT = 100;

/** A format that adds zeros or a prefix to a code: `00000`, `00000-0000` or `"CA-"0000`. */
const CODE_FORMAT = /^("[A-Za-z]+-?"0+|0[-\\0]*0)$/;

interface DenseWorkSheet {
  '!data'?: CellObject[][];
  '!merges'?: Range[];
}

const numberFormats = SSF as {
  is_date(format: string): boolean;
  format(format: string, value: number, options: {date1904: boolean}): string;
};

function parseWorkbook(bytes: Buffer): WorkBook {
  try {
    return read(bytes, {
      dense: true,
      cellNF: true,
      // Keeps a formula that has no stored result.
      sheetStubs: true,
      cellText: false,
      cellHTML: false,
    });
  } catch (error) {
    throw convertReadError(error);
  }
}

function isFilledCell({t: type, f: formula}: CellObject): boolean {
  return type !== 'z' || formula !== undefined;
}

/** A program that writes a workbook leaves its formulas without results, which SheetJS reads as 0. */
function hasFormulaResults(rows: CellObject[][]): boolean {
  return rows.some(row =>
    Object.values(row).some(
      ({f: formula, v: value = 0}) => formula && value !== 0,
    ),
  );
}

/** The cell's own format could hide the year, or leave the order of day and month open. */
function formatDateCell(serial: number, date1904: boolean): string {
  const parts = [
    serial >= 1 && 'yyyy-mm-dd',
    (serial < 1 || !Number.isInteger(serial)) && 'hh:mm',
  ];
  return numberFormats.format(parts.filter(Boolean).join(' '), serial, {
    date1904,
  });
}

function convertCell(
  cell: CellObject | undefined,
  {isCalculated, date1904}: {isCalculated: boolean; date1904: boolean},
): Cell {
  const lacksResult = cell?.f && (!isCalculated || cell.t === 'z');
  if (cell?.t === 'e' || lacksResult) {
    return '#ERROR!';
  }
  if (typeof cell?.v !== 'number') {
    return readCellText(String(cell?.v ?? ''));
  }
  const format = String(cell.z ?? '');
  if (numberFormats.is_date(format)) {
    return formatDateCell(cell.v, date1904);
  }
  // Other formats round the value, or show a long code with an exponent.
  const isCode =
    Number.isInteger(cell.v) &&
    !formatCell(cell.v).includes('E') &&
    CODE_FORMAT.test(format);
  return isCode ? readCellText(utils.format_cell(cell)) : cell.v;
}

/** Repeats vertically merged text on each of its rows. A merged quantity stays on one row, since it is their total. */
function fillMergedText({
  '!data': rows = [],
  '!merges': merges = [],
}: DenseWorkSheet): void {
  for (const {s: start, e: end} of merges) {
    const cell = rows[start.r]?.[start.c];
    if (
      cell?.t === 's' &&
      !isQuantityText(String(cell.v)) &&
      end.r - start.r < MAX_MERGED_ROW_COUNT
    ) {
      rows
        .slice(start.r + 1, end.r + 1)
        .filter(row => Object.values(row).some(isFilledCell))
        .forEach(row => (row[start.c] = cell));
    }
  }
}

/** The arrays are sparse, and one cell can have a row index of a million, so iterate over only the cells that exist. */
function convertRows(
  sparseRows: CellObject[][],
  date1904: boolean,
): Pick<Sheet, 'rows' | 'rowNumbers'> {
  const rows = Object.values(sparseRows);
  const usedIndices = new Set<number>();
  for (const row of rows) {
    Object.entries(row)
      .filter(([, cell]) => isFilledCell(cell))
      .forEach(([index]) => usedIndices.add(Number(index)));
  }
  assertImportLimit('columnCount', usedIndices.size);
  const columnIndices = [...usedIndices].sort(
    (first, second) => first - second,
  );

  const isCalculated = hasFormulaResults(rows);
  const convertedRows: Cell[][] = [];
  const rowNumbers: number[] = [];
  for (const [rowIndex, row] of Object.entries(sparseRows)) {
    const cells = columnIndices.map(index =>
      convertCell(row[index], {isCalculated, date1904}),
    );
    if (hasContent(cells)) {
      convertedRows.push(cells);
      rowNumbers.push(Number(rowIndex) + 1);
    }
    // A long lookup sheet must not fail the file, so the row limit is applied to the chosen sheet only.
    if (convertedRows.length > MAX_SHEET_ROW_COUNT) {
      break;
    }
  }
  return {rows: convertedRows, rowNumbers};
}

function countCharacters(sparseRows: CellObject[][]): number {
  return sumBy(Object.values(sparseRows), row =>
    sumBy(Object.values(row), ({v: value}) =>
      typeof value === 'string' ? value.length : 0,
    ),
  );
}

/** Returns the visible sheets. */
export function readWorkbook(bytes: Buffer): Sheet[] {
  const {SheetNames, Sheets, Workbook} = parseWorkbook(bytes);
  const sheets = SheetNames.filter(
    (_, index) => !Workbook?.Sheets?.[index]?.Hidden,
  ).map(name => {
    const worksheet = Sheets[name] as DenseWorkSheet | undefined;
    // SheetJS omits a sheet that it cannot parse.
    if (!worksheet) {
      throw new DomainError('file_corrupt', `Cannot read sheetName=${name}`);
    }
    fillMergedText(worksheet);
    return {name, rows: worksheet['!data'] ?? []};
  });
  // Any number of cells can refer to one shared string, so the text can exceed the archive.
  assertImportLimit(
    'inflatedMb',
    sumBy(sheets, ({rows}) => countCharacters(rows)) / BYTES_PER_MEGABYTE,
  );
  return sheets.map(({name, rows}) => ({
    name: cleanCellText(name),
    ...convertRows(rows, Workbook?.WBProps?.date1904 ?? false),
  }));
}
