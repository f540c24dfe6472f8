import {z} from 'zod';
import {createRecord, sumBy} from '../common/collections.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {VALIDATION_CODES} from '../errors/validation.ts';
import {
  PRECISIONS,
  shipmentFields,
  shipmentSchema,
} from '../shipments/shipment.ts';
import {IMPORT_FIELDS} from './importFields.ts';
import {importLayoutSchema} from './importLayout.ts';
import {MAX_CELL_LENGTH} from './importLimits.ts';
import {rowConflictSchema, rowResolutionSchema} from './rowConflicts.ts';

const IMPORT_ROW_ERROR_CODES = [
  'duplicate_in_file',
  'already_imported',
  'shipment_differs',
  'code_in_use',
  'damaged_number',
  'ambiguous_number',
  'ambiguous_date',
  'invalid_date',
  'invalid_time',
  'reversed_window',
  'invalid_amount',
  'spreadsheet_error',
  'misaligned_row',
  'invalid_characters',
  'invalid_postal_code',
  'invalid_type',
  'barcode_count',
  'far_from_depot',
  'unknown_name',
] as const;

/** Why a row is not saved. A user sets `dropped`; the others come from the file. */
export const EXCLUSION_REASONS = [
  'canceled',
  'refunded',
  'foreign',
  'dropped',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

const importErrorSchema = z.object({
  /** Counts data rows from 1, without the header. */
  row: z.int(),
  field: z.enum(IMPORT_FIELDS),
  code: z.enum([...VALIDATION_CODES, ...IMPORT_ROW_ERROR_CODES]),
  message: z.string(),
  value: z.string(),
  /** Absent from the imports that version 1.0.0 saved. */
  trackingCode: z.string().optional(),
  recipientName: z.string(),
  limit: z.number().optional(),
  /** For `duplicate_in_file`: the first row that has the code. */
  firstRow: z.int().optional(),
  /** For `code_in_use`: the client whose shipment has the code. */
  clientName: z.string().optional(),
  /** For `code_in_use`: true when giving the batch's client a `codePrefix` resolves it. */
  needsCodePrefix: z.boolean().optional(),
  /** For `shipment_differs`. */
  conflict: rowConflictSchema.optional(),
});
export type ImportError = z.output<typeof importErrorSchema>;

const importCellsSchema = z.object(
  createRecord(IMPORT_FIELDS, () =>
    z.union([createTextSchema(MAX_CELL_LENGTH), z.number()]).optional(),
  ),
);

export const importEditsSchema = importCellsSchema.extend({
  /** Accepts a row that has more cells than the header. */
  confirmed: z.boolean().optional(),
  /** True drops the row. False includes it, whatever the file says of it. */
  excluded: z.boolean().optional(),
  /** Answers the row's `shipment_differs` error. Null withdraws the answer. */
  resolution: rowResolutionSchema.nullable().optional(),
});
export type ImportEdits = z.output<typeof importEditsSchema>;

const shipmentPreviewSchema = z.object({
  ...shipmentFields,
  clientId: idSchema,
  precision: shipmentSchema.shape.precision,
  pinProofId: shipmentSchema.shape.pinProofId,
  barcodes: z.array(z.string()).optional(),
  originalCode: shipmentSchema.shape.originalCode,
  /** The shipment that Save updates, instead of creating one. */
  updatedShipmentId: idSchema.optional(),
});
export type ShipmentPreview = z.output<typeof shipmentPreviewSchema>;

export const importRowSchema = z
  .object({
    row: z.int(),
    cells: importCellsSchema,
    /** The indices of the file's columns that gave `cells`. */
    sourceColumns: z.array(z.int()),
    /** Every cell of a row that has more cells than the header. Null for other rows. */
    misalignedText: z.string().nullable(),
    /** An excluded row has no errors, and reserves no code. */
    exclusionReason: z.enum(EXCLUSION_REASONS).nullable(),
    /** What Save creates. Null when the row has errors or is excluded. */
    shipment: shipmentPreviewSchema.nullable(),
    errors: z.array(importErrorSchema),
  })
  .meta({id: 'ImportRow'});
export type ImportRow = z.output<typeof importRowSchema>;

export const importOptionsSchema = z.object({
  /** The type of the rows that name none. */
  defaultType: shipmentFields.type,
  /** The date of the rows that name none. */
  serviceDate: dateSchema,
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export const importListItemSchema = importOptionsSchema.extend({
  id: idSchema,
  clientId: idSchema,
  clientName: z.string(),
  fileName: z.string(),
  sheetName: z.string().nullable(),
  state: z.enum(['review', 'saved', 'discarded']),
  /** The number of data rows in the file. */
  rows: z.int(),
  savedCount: z.int(),
  /** The saved shipments that Undo has deleted since. */
  undoneCount: z.int(),
  createdAt: timestampSchema,
});
export type ImportListItem = z.output<typeof importListItemSchema>;

const importSummarySchema = z.object({
  validRowCount: z.int(),
  /** Counts the valid rows. */
  precisionCounts: z.record(z.enum(PRECISIONS), z.int()),
  /** At most 200, in row order. Those of resent rows are the first to be cut. */
  errors: z.array(importErrorSchema),
  errorCount: z.int(),
  /** Counts the `already_imported` errors. */
  resentRowCount: z.int(),
  excludedCounts: z.record(z.enum(EXCLUSION_REASONS), z.int()),
  /** The first valid rows. */
  previewRows: z.array(shipmentPreviewSchema.extend({row: z.int()})),
});
export type ImportSummary = z.output<typeof importSummarySchema>;

export const importBatchSchema = importListItemSchema
  .extend({
    ...importLayoutSchema.shape,
    ...importSummarySchema.shape,
    /** When an identical file, which has since been saved, was uploaded. */
    sameFileImportedAt: timestampSchema.nullable(),
  })
  .meta({id: 'ImportBatch'});
export type ImportBatch = z.output<typeof importBatchSchema>;

export function assertImportIsOpen({
  id,
  state,
}: Pick<ImportBatch, 'id' | 'state'>): void {
  if (state !== 'review') {
    throw new DomainError(
      'import_not_in_review',
      `Import ${id} is not open: state=${state}`,
      {state},
    );
  }
}

export function countExcludedRows({excludedCounts}: ImportSummary): number {
  return sumBy(EXCLUSION_REASONS, reason => excludedCounts[reason]);
}

export function assertImportHasNoErrors({errorCount}: ImportSummary): void {
  if (errorCount > 0) {
    throw new DomainError(
      'import_has_errors',
      `Cannot save the import without skipInvalid: errorCount=${errorCount}`,
      {errorCount},
    );
  }
}
