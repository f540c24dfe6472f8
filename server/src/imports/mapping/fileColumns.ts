import {
  formatCell,
  getComparisonKey,
  getElement,
  type Cell,
} from '@tramo/domain';

/** What exports write in place of an absent value. */
const NULL_MARKER = /^(null|n\/a|no informado|\\N|[-–—]+)$/i;
/** `="00901"` and `'00901` keep a spreadsheet from reading text as a number. */
const TEXT_MARKER = /^="(.*)"$|^'([-+\d].*)$/;

export interface FileColumn {
  index: number;
  header: string;
  key: string;
  /** Without the blank cells. */
  values: string[];
}

export function removeMarkers(cell: Cell = ''): Cell {
  return typeof cell === 'number' || cell === ''
    ? cell
    : cell.replace(TEXT_MARKER, '$1$2').replace(NULL_MARKER, '');
}

/** Identifies each column across files: by its header or, when that is blank or repeated, by its position. */
export function getColumnKeys(headers: string[]): string[] {
  const keys = headers.map(getComparisonKey);
  return keys.map((key, index) =>
    key && keys.indexOf(key) === keys.lastIndexOf(key)
      ? `header:${key}`
      : `position:${index}/${keys.length}:${key}`,
  );
}

export function listFileColumns(
  headers: string[],
  rows: Cell[][],
): FileColumn[] {
  return getColumnKeys(headers).map((key, index) => ({
    index,
    header: getElement(headers, index),
    key,
    values: rows
      .map(row => formatCell(removeMarkers(row[index])))
      .filter(Boolean),
  }));
}
