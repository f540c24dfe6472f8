import {createRecord} from '../common/collections.ts';
import {PRECISIONS} from '../shipments/shipment.ts';
import {
  EXCLUSION_REASONS,
  type ImportError,
  type ImportRow,
  type ImportSummary,
} from './importBatch.ts';

const PREVIEW_ROW_COUNT = 50;
const MAX_LISTED_ERROR_COUNT = 200;

export function isResentRow({code}: ImportError): boolean {
  return code === 'already_imported';
}

/** Resent rows need no correction, so they never displace an error that does. */
function limitErrors(errors: ImportError[]): ImportError[] {
  return [
    ...errors.filter(error => !isResentRow(error)),
    ...errors.filter(isResentRow),
  ]
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .sort((first, second) => first.row - second.row);
}

export function summarizeImportRows(rows: ImportRow[]): ImportSummary {
  const validRows = rows.flatMap(({row, shipment}) =>
    shipment ? [{row, shipment}] : [],
  );
  const errors = rows.flatMap(row => row.errors);
  return {
    validRowCount: validRows.length,
    precisionCounts: createRecord(
      PRECISIONS,
      precision =>
        validRows.filter(({shipment}) => shipment.precision === precision)
          .length,
    ),
    errors: limitErrors(errors),
    errorCount: errors.length,
    resentRowCount: errors.filter(isResentRow).length,
    excludedCounts: createRecord(
      EXCLUSION_REASONS,
      reason => rows.filter(row => row.exclusionReason === reason).length,
    ),
    previewRows: validRows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({row, shipment}) => ({row, ...shipment})),
  };
}
