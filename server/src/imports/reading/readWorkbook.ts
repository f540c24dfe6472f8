import {finished} from 'node:stream/promises';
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
  sumBy,
  type Cell,
} from '@tramo/domain';
import {fromBufferPromise} from 'yauzl';
import {isQuantityText} from '../parsing/parseQuantity.ts';
import {hasContent, MAX_SHEET_ROW_COUNT, type Sheet} from './sheet.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_MERGED_ROW_COUNT = 100;

/** A format that adds zeros or a prefix to a code: `00000`, `00000-0000` or `"CA-"0000`. */
const CODE_FORMAT = /^("[A-Za-z]+-?"0+|0[-\\0]*0)$/;
/** SheetJS reads an archive with one of these entries as OpenDocument or Numbers. */
const OTHER_FORMAT_ENTRY =
  /^(META-INF\/manifest\.xml|objectdata\.xml)$|\.iwa$/i;

interface DenseWorkSheet {
  '!data'?: CellObject[][];
  '!merges'?: Range[];
}

const numberFormats = SSF as {is_date(format: string): boolean};

/** Bounds the size of an .xlsx archive before SheetJS, which has no limit, inflates it. */
export async function assertArchiveIsWorkbook(bytes: Buffer): Promise<void> {
  const entryNames: string[] = [];
  let inflatedBytes = 0;
  try {
    const archive = await fromBufferPromise(bytes);
    for await (const entry of archive.eachEntry()) {
      entryNames.push(entry.fileName);
      inflatedBytes += entry.uncompressedSize;
      assertImportLimit('inflatedMb', inflatedBytes / BYTES_PER_MEGABYTE);
      // The stream fails when an entry is larger than it declares.
      await finished((await archive.openReadStreamPromise(entry)).resume());
    }
  } catch (error) {
    throw error instanceof DomainError ? error : convertReadError(error);
  }
  if (
    !entryNames.some(name => name.startsWith('xl/')) ||
    entryNames.some(name => OTHER_FORMAT_ENTRY.test(name))
  ) {
    throw new DomainError(
      'file_unsupported',
      'The archive is not an .xlsx workbook',
    );
  }
}

function convertReadError(error: unknown): DomainError {
  const cause = String(error);
  return new DomainError(
    /password|encrypt/i.test(cause)
      ? 'file_password_protected'
      : 'file_corrupt',
    `The workbook cannot be read: ${cause}`,
  );
}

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

function convertCell(
  cell: CellObject | undefined,
  isCalculated: boolean,
): Cell {
  const lacksResult = cell?.f && (!isCalculated || cell.t === 'z');
  if (cell?.t === 'e' || lacksResult) {
    return '#ERROR!';
  }
  if (typeof cell?.v !== 'number') {
    return cleanCellText(String(cell?.v ?? ''));
  }
  // Other formats round the value, or show a long code with an exponent.
  const format = String(cell.z ?? '');
  const isCode =
    Number.isInteger(cell.v) &&
    !formatCell(cell.v).includes('E') &&
    CODE_FORMAT.test(format);
  return isCode || numberFormats.is_date(format)
    ? cleanCellText(utils.format_cell(cell))
    : cell.v;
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
function convertRows(sparseRows: CellObject[][]): Cell[][] {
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
  for (const row of rows) {
    const cells = columnIndices.map(index =>
      convertCell(row[index], isCalculated),
    );
    if (hasContent(cells)) {
      convertedRows.push(cells);
    }
    // A long lookup sheet must not fail the file, so the row limit is applied to the chosen sheet only.
    if (convertedRows.length > MAX_SHEET_ROW_COUNT) {
      break;
    }
  }
  return convertedRows;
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
    rows: convertRows(rows),
  }));
}
