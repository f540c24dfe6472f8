import {DomainError} from '../errors/DomainError.ts';

export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;
/** Fits a barcode for every box of the largest shipment. */
export const MAX_CELL_LENGTH = 65_000;

export const IMPORT_LIMITS = {
  rowCount: {limit: 5000, code: 'too_many_rows'},
  columnCount: {limit: 300, code: 'too_many_columns'},
  boxCount: {limit: 20_000, code: 'too_many_boxes_in_file'},
  inflatedMb: {limit: 32, code: 'workbook_too_large'},
  workbookCellCount: {limit: 1_600_000, code: 'request_too_large'},
  textMb: {limit: 10, code: 'too_much_text'},
  jsonContainerCount: {limit: 500_000, code: 'request_too_large'},
} as const;

export function assertImportLimit(
  name: keyof typeof IMPORT_LIMITS,
  value: number,
): void {
  const {limit, code} = IMPORT_LIMITS[name];
  if (value > limit) {
    throw new DomainError(code, `The file's ${name} exceeds limit=${limit}`, {
      limit,
    });
  }
}
