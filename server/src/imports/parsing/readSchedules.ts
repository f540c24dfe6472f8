import {
  formatCell,
  type Cell,
  type DateOrder,
  type ImportCells,
} from '@tramo/domain';
import {
  detectDateOrder,
  isAmbiguousDate,
  listDateReadings,
  parseDate,
} from './parseDate.ts';
import {parseWindow} from './parseWindow.ts';
import type {ColumnCells} from './readColumns.ts';

const ZONED_TIMESTAMP =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(Z|:\d\d(\.\d+)? ?(Z|[-+]\d\d:?\d\d))$/;
const EPOCH_MILLISECONDS = /^[12]\d{12}$/;

interface Schedules {
  cellsByRow: ImportCells[];
  /** The dates that have two readings, when the file's other dates show no order. */
  ambiguousDates: string[];
}

/** Returns an instant as the date and time of `localFormat`, and any other cell as its text. */
function localizeInstant(cell: Cell, localFormat: Intl.DateTimeFormat): string {
  const text = formatCell(cell);
  if (EPOCH_MILLISECONDS.test(text)) {
    return localFormat.format(Number(text));
  }
  const instant = ZONED_TIMESTAMP.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(instant) ? text : localFormat.format(instant);
}

/** Programs write a date without a time as midnight, which a change of time zone would move to the day before. */
function readDateText(cell: Cell, localFormat: Intl.DateTimeFormat): string {
  const text = formatCell(cell);
  return /[T ]00:00/.test(text) ? text : localizeInstant(text, localFormat);
}

/** Converts each row's service date and window. Without a date of its own, a row takes that of its window. */
export function readSchedules(
  rows: ColumnCells[],
  timeZone: string,
  chosenOrder?: DateOrder,
): Schedules {
  const localFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const schedules = rows.map(row => {
    // A single time in a column of ranges is an appointment, so it is both bounds.
    const start = localizeInstant(row.windowStart || row.window, localFormat);
    const end = localizeInstant(row.windowEnd || row.window, localFormat);
    const date =
      readDateText(row.serviceDate, localFormat) ||
      [start, end].find(text => text && listDateReadings(text).length > 0);
    return {start, end, date};
  });
  const dateTexts = [...new Set(schedules.flatMap(({date}) => date ?? []))];
  const fileOrder = detectDateOrder(dateTexts);
  return {
    cellsByRow: schedules.map(({start, end, date}) => ({
      serviceDate: date && parseDate(date, fileOrder ?? chosenOrder),
      ...parseWindow(start, end),
    })),
    ambiguousDates: fileOrder ? [] : dateTexts.filter(isAmbiguousDate),
  };
}
