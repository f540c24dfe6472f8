import {read, utils} from '@e965/xlsx';

/** Returns the rows of each worksheet as objects, by worksheet name. */
export function readWorkbookRecords(bytes) {
  return Object.fromEntries(
    Object.entries(read(bytes).Sheets).map(([name, sheet]) => [
      name,
      utils.sheet_to_json(sheet),
    ]),
  );
}
