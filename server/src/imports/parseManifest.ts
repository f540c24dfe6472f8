import {
  assertImportBoxLimit,
  assertImportLimit,
  formatCell,
  hasCodeColumn,
  isLayoutIncomplete,
  sumBy,
  truncateText,
  type Cell,
  type ImportEdits,
  type ImportLayout,
  type ImportReferences,
  type ParsedRow,
  type SourceRow,
} from '@tramo/domain';
import {generateTrackingCode} from '../shipments/generateTrackingCode.ts';
import {detectColumns} from './mapping/detectColumns.ts';
import {listFileColumns, type FileColumn} from './mapping/fileColumns.ts';
import {
  mergeLayouts,
  type SavedChoices,
  type SavedLayout,
} from './mapping/savedChoices.ts';
import {mapColumns, type FileLine} from './parsing/mapColumns.ts';
import {mergeItemLines} from './parsing/mergeItemLines.ts';
import {parseImportRow, type RowContext} from './parsing/parseImportRow.ts';
import type {Table} from './reading/extractTable.ts';
import {readTable, type ManifestFile} from './reading/readTable.ts';
import {listFilledCells} from './reading/sheet.ts';
import {BYTES_PER_MEGABYTE} from './reading/workbookArchive.ts';

const MAX_SAMPLE_LENGTH = 80;
const MAX_OMITTED_LINE_COUNT = 50;

export interface EditedRow extends Pick<SourceRow, 'row' | 'edits'> {
  fileRow: number | null;
}

export interface ManifestRequest extends RowContext {
  file: ManifestFile;
  namedRecords?: ImportReferences['namedRecords'];
  savedChoices?: SavedChoices;
  /** Overrides the client's saved choices. */
  choices?: SavedLayout;
  headerRow?: number;
  /** The rows of an earlier reading, whose corrections are kept. */
  editedRows?: EditedRow[];
}

export interface Manifest {
  layout: ImportLayout;
  rows: ParsedRow[];
  /** The client's saved choices for this layout, with the request's `choices`. */
  savedLayout: SavedLayout;
}

function describeRow(row: Cell[]): string {
  return truncateText(listFilledCells(row).join(' '), MAX_SAMPLE_LENGTH);
}

function describeTable(
  table: Table,
  columns: FileColumn[],
): Pick<
  ImportLayout,
  | 'columns'
  | 'omittedLines'
  | 'layoutKey'
  | 'headerRow'
  | 'headerCandidates'
  | 'lineCount'
> {
  return {
    columns: columns.map(({header, values: [sample = '']}) => ({
      header,
      sample: truncateText(sample, MAX_SAMPLE_LENGTH),
    })),
    omittedLines: table.omittedRows
      .slice(0, MAX_OMITTED_LINE_COUNT)
      .map(describeRow),
    layoutKey: table.layoutKey,
    headerRow: table.headerRow,
    headerCandidates: table.headerCandidates.map(({row, cells}) => ({
      row,
      text: describeRow(cells),
    })),
    lineCount: table.rows.length,
  };
}

/** A row of version 1.0.0 has no `fileRow`, and its number counts the table's rows. */
function indexEditsByFileRow(
  editedRows: EditedRow[],
  {rowNumbers}: Table,
): Map<number | undefined, ImportEdits> {
  return new Map(
    editedRows.map(({row, fileRow, edits}) => [
      fileRow ?? rowNumbers[row - 1],
      edits,
    ]),
  );
}

/** A workbook's shared strings and the labels of notes can make the rows far larger than their file. */
function assertTextSize(lines: FileLine[]): void {
  const characterCount = sumBy(lines, ({cells}) =>
    sumBy(Object.values(cells), cell => formatCell(cell).length),
  );
  assertImportLimit('textMb', characterCount / BYTES_PER_MEGABYTE);
}

function addGeneratedCode(line: FileLine): FileLine {
  return {
    ...line,
    cells: {...line.cells, trackingCode: generateTrackingCode()},
  };
}

/** Turns a client's file into validated rows that are not yet geocoded. */
export async function parseManifest({
  file,
  namedRecords = [],
  savedChoices: {savedMapping, savedLayouts} = {
    savedMapping: {},
    savedLayouts: {},
  },
  choices = {},
  headerRow,
  editedRows = [],
  ...rowContext
}: ManifestRequest): Promise<Manifest> {
  const {company} = rowContext;
  const table = await readTable(file, {
    headerRow,
    knownLayoutKeys: Object.keys(savedLayouts),
  });
  const savedLayout = mergeLayouts(
    savedLayouts[table.layoutKey] ?? {},
    choices,
  );
  const {
    mapping: checkedMapping,
    weightUnit,
    volumeUnit,
    dateOrder,
  } = savedLayout;

  const columns = listFileColumns(table.headers, table.rows);
  const {columnMapping, hasGuess, hasContestedColumn} = detectColumns(
    {columns, namedRecords, today: company.today},
    {...savedMapping, ...checkedMapping},
  );
  const {lines, questions, ownTypeWords} = mapColumns({
    table,
    columns,
    columnMapping,
    answers: savedLayout,
    company,
  });
  assertTextSize(lines);
  const orders = columnMapping.includes('item') ? mergeItemLines(lines) : lines;

  const editsByFileRow = indexEditsByFileRow(editedRows, table);
  const rows = (
    hasCodeColumn(columnMapping) ? orders : orders.map(addGeneratedCode)
  ).map(
    (
      {fileRow, cells, sourceColumns, misalignedText, detectedExclusion},
      index,
    ) =>
      parseImportRow(
        {
          row: index + 1,
          fileRow,
          cells,
          sourceColumns,
          misalignedText,
          detectedExclusion,
          edits: editsByFileRow.get(fileRow) ?? {},
        },
        rowContext,
      ),
  );
  assertImportBoxLimit(rows);

  const layout = {
    ...describeTable(table, columns),
    columnMapping,
    questions,
    ownTypeWords,
    weightUnit,
    volumeUnit,
    dateOrder,
  };
  // Once a layout is checked, a column that was empty then matters only if it could feed a shipment.
  const hasUncheckedGuess = checkedMapping
    ? hasContestedColumn
    : hasGuess || ownTypeWords.length > 0;
  return {
    layout: {
      ...layout,
      needsColumnCheck: hasUncheckedGuess || isLayoutIncomplete(layout),
    },
    rows,
    savedLayout,
  };
}
