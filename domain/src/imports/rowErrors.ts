import {formatCell, truncateText} from './cellText.ts';
import type {ImportError} from './importBatch.ts';
import {IMPORT_FIELDS, type ImportCells} from './importFields.ts';

/** Exceeds the limit of every text field, so that a value that is slightly too long can be shortened. */
const MAX_VALUE_LENGTH = 1200;
const MAX_LABEL_LENGTH = 60;

export type RowProblem = Omit<
  ImportError,
  'row' | 'message' | 'value' | 'trackingCode' | 'recipientName'
>;

/** Returns an error for the first problem of each field, in field order. */
export function createRowErrors(
  row: number,
  cells: ImportCells,
  problems: RowProblem[],
): ImportError[] {
  return IMPORT_FIELDS.flatMap(field => {
    const problem = problems.find(candidate => candidate.field === field);
    if (!problem) {
      return [];
    }
    const value = formatCell(cells[field]);
    const {conflict, ...scalarDetails} = problem;
    const details = Object.entries({
      ...scalarDetails,
      ...(conflict && {shipmentId: conflict.shipmentId}),
      value: truncateText(value, MAX_LABEL_LENGTH),
    }).map(([name, detail]) => `${name}=${detail}`);
    return {
      row,
      ...problem,
      message: `Row ${row} is invalid: ${details.join(', ')}`,
      value: truncateText(value, MAX_VALUE_LENGTH),
      trackingCode: truncateText(
        formatCell(cells.trackingCode),
        MAX_LABEL_LENGTH,
      ),
      recipientName: truncateText(
        formatCell(cells.recipientName),
        MAX_LABEL_LENGTH,
      ),
    };
  });
}
