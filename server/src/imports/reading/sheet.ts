import {assertImportLimit, IMPORT_LIMITS, type Cell} from '@tramo/domain';

/** How far down a sheet its header can be. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Allows for titles, repeated headers and totals, which do not count as rows. */
const MAX_NON_DATA_ROW_COUNT = 1000;
export const MAX_SHEET_ROW_COUNT =
  IMPORT_LIMITS.rowCount.limit + MAX_NON_DATA_ROW_COUNT;

/** A worksheet, a CSV file or a JSON list, without its blank rows. */
export interface Sheet {
  name: string;
  rows: Cell[][];
  /** Each row's number as a spreadsheet shows it, which counts the blank rows. */
  rowNumbers: number[];
  /** Most rows have a delimiter that looks like punctuation within a value. */
  hasUnquotedDelimiters?: boolean;
}

/** A row of only punctuation, such as a rule of dashes, has no content. */
export function hasContent(row: Cell[]): boolean {
  return row.some(cell => /[\p{L}\p{N}]/u.test(String(cell)));
}

export function listFilledCells(row: Cell[]): string[] {
  return row.map(String).filter(Boolean);
}

/** Lets a reader stop early, before the data rows can be counted. */
export function assertSheetSize(rowCount: number, columnCount: number): void {
  assertImportLimit('rowCount', rowCount - MAX_NON_DATA_ROW_COUNT);
  assertImportLimit('columnCount', columnCount);
}
