import type {CellObject} from '@e965/xlsx';

/** An empty cell that keeps what is typed into it, including leading zeros and more than 15 digits. */
export const BLANK_TEXT_CELL: CellObject = {t: 'z', z: '@'};

export type WorksheetCell = string | number | CellObject | null;

export interface Worksheet {
  name: string;
  /** The first row is the header. A string becomes a text cell, so a spreadsheet never evaluates it as a formula. */
  rows: WorksheetCell[][];
}
