import {
  COLUMN_FIELDS,
  createRecord,
  FALLBACK_FIELDS,
  formatCell,
  type Cell,
  type ColumnField,
  type ColumnMapping,
} from '@tramo/domain';
import {removeMarkers, type FileColumn} from '../mapping/fileColumns.ts';
import {findHeaderField} from '../mapping/matchHeader.ts';

/** The values of a field's several columns are separated by line breaks. */
export type ColumnCells = Record<ColumnField, Cell>;

interface ColumnRow {
  cells: ColumnCells;
  /** The indices of the columns that gave a value. */
  sourceColumns: number[];
}

const BLANK_CELLS: ColumnCells = createRecord(COLUMN_FIELDS, () => '');

/** A note needs its header, unless it is the only one and the header just says "notes". */
function getNoteLabel({header}: FileColumn, noteColumnCount: number): string {
  const needsLabel = noteColumnCount > 1 || findHeaderField(header) !== 'notes';
  return header && needsLabel ? `${header.replace(/[:* ]+$/, '')}: ` : '';
}

function listUnusedFallbacks(cells: ColumnCells): ColumnField[] {
  return Object.entries(FALLBACK_FIELDS).flatMap(([field, fallbackField]) =>
    cells[field as ColumnField] === '' ? [] : fallbackField,
  );
}

/** Returns each row's cells by the field of their column. */
export function readColumns(
  rows: Cell[][],
  columns: FileColumn[],
  mapping: ColumnMapping,
): ColumnRow[] {
  const filledColumns = columns.filter(({values}) => values.length > 0);
  const noteColumnCount = filledColumns.filter(
    ({index}) => mapping[index] === 'notes',
  ).length;
  const usedColumns = filledColumns.flatMap(column => {
    const field = mapping[column.index];
    const label =
      field === 'notes' ? getNoteLabel(column, noteColumnCount) : '';
    return field ? {index: column.index, field, label} : [];
  });

  return rows.map(row => {
    const cells = {...BLANK_CELLS};
    const sources = usedColumns.filter(
      ({index}) => removeMarkers(row[index]) !== '',
    );
    for (const {index, field, label} of sources) {
      const cell = removeMarkers(row[index]);
      const prefix = (cells[field] === '' ? '' : `${cells[field]}\n`) + label;
      cells[field] = prefix ? prefix + formatCell(cell) : cell;
    }
    const unusedFields = listUnusedFallbacks(cells);
    return {
      cells,
      sourceColumns: sources
        .filter(({field}) => !unusedFields.includes(field))
        .map(({index}) => index),
    };
  });
}
