import {
  assertImportBoxLimit,
  formatCell,
  getElement,
  truncateText,
  type ImportEdits,
  type ImportLayout,
  type ParsedRow,
} from '@tramo/domain';
import {defineWorkerTask} from '../platform/workers/workerTask.ts';
import {
  detectColumnMapping,
  type SavedMapping,
} from './parsing/columnMapping.ts';
import {mapColumns} from './parsing/mapColumns.ts';
import {parseImportRow, type RowContext} from './parsing/parseImportRow.ts';
import type {Table} from './reading/extractTable.ts';
import {readTable, type ManifestFile} from './reading/readTable.ts';
import {listFilledCells} from './reading/sheet.ts';

const MAX_SAMPLE_LENGTH = 80;
const MAX_ROW_TEXT_LENGTH = 600;
const MAX_OMITTED_LINE_COUNT = 50;

interface ManifestRequest extends RowContext {
  file: ManifestFile;
  savedMapping?: SavedMapping;
  /** The corrections of each row, in row order. */
  editsByRow?: ImportEdits[];
}

export interface Manifest {
  layout: ImportLayout;
  rows: ParsedRow[];
}

function describeColumns({headers, rows}: Table): ImportLayout['columns'] {
  return headers.map((header, index) => {
    const sampleRow = rows.find(row => formatCell(row[index]));
    return {
      header,
      sample: truncateText(formatCell(sampleRow?.[index]), MAX_SAMPLE_LENGTH),
    };
  });
}

function getMisalignedText(
  {rows, alignedLength}: Table,
  index: number,
): string | null {
  const row = getElement(rows, index);
  return row.length > alignedLength
    ? truncateText(row.join(' | '), MAX_ROW_TEXT_LENGTH)
    : null;
}

/** Turns a client's file into validated rows that are not yet geocoded. */
export async function parseManifest({
  file,
  savedMapping,
  editsByRow = [],
  ...rowContext
}: ManifestRequest): Promise<Manifest> {
  const table = await readTable(file);
  const columnMapping = detectColumnMapping(table.headers, savedMapping);
  const rows = mapColumns(table, columnMapping, rowContext.company.country).map(
    (cells, index) =>
      parseImportRow(
        {
          row: index + 1,
          cells,
          edits: editsByRow[index] ?? {},
          misalignedText: getMisalignedText(table, index),
        },
        rowContext,
      ),
  );
  assertImportBoxLimit(rows);

  const omittedLines = table.omittedRows
    .slice(0, MAX_OMITTED_LINE_COUNT)
    .map(row =>
      truncateText(listFilledCells(row).join(' '), MAX_SAMPLE_LENGTH),
    );
  return {
    layout: {columns: describeColumns(table), columnMapping, omittedLines},
    rows,
  };
}

export default defineWorkerTask(import.meta.url, parseManifest);
