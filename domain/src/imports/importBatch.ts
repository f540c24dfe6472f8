import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {VALIDATION_CODES} from '../errors/validation.ts';

export const MAX_IMPORT_ROW_COUNT = 5000;
const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;

export const IMPORT_FIELDS = [
  'trackingCode',
  'recipientName',
  'phone',
  'addressText',
  'postalCode',
  'weightLb',
  'volumeFt3',
  'boxCount',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The text of one data row's cells. */
export type ImportCells = Record<ImportField, string>;

const importErrorSchema = z.object({
  /** Counts data rows from 1, without the header. */
  row: z.int(),
  field: z.enum(IMPORT_FIELDS),
  code: z.enum([...VALIDATION_CODES, 'duplicate_in_file', 'already_imported']),
  message: z.string(),
  value: z.string(),
  limit: z.number().optional(),
  firstRow: z.int().optional(),
});
export type ImportError = z.output<typeof importErrorSchema>;

const importBatchSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    clientName: z.string(),
    fileName: z.string(),
    state: z.enum(['review', 'saved', 'discarded']),
    /** The number of data rows in the file. */
    rows: z.int(),
    validRowCount: z.int(),
    savedCount: z.int(),
    errors: z.array(importErrorSchema),
    previewRows: z.array(
      z.object({
        row: z.int(),
        trackingCode: z.string(),
        recipientName: z.string(),
        addressText: z.string(),
        boxCount: z.int(),
      }),
    ),
  })
  .meta({id: 'ImportBatch'});
export type ImportBatch = z.output<typeof importBatchSchema>;

export const importEndpoints = {
  create: {
    method: 'post',
    path: '/imports',
    summary: "Upload a client's file for review",
    permission: 'runOperations',
    body: z.object({clientId: idSchema}),
    maxFileBytes: MAX_IMPORT_FILE_BYTES,
    status: 201,
    response: importBatchSchema,
  },
  get: {
    method: 'get',
    path: '/imports/:id',
    summary: 'Read an import batch',
    permission: 'runOperations',
    params: idParamsSchema,
    response: importBatchSchema,
  },
  save: {
    method: 'post',
    path: '/imports/:id/save',
    summary: 'Create shipments from the valid rows',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({skipInvalid: z.boolean().default(false)}),
    response: importBatchSchema,
  },
  discard: {
    method: 'post',
    path: '/imports/:id/discard',
    summary: 'Discard an import batch',
    permission: 'runOperations',
    params: idParamsSchema,
    response: importBatchSchema,
  },
} as const satisfies EndpointGroup;

export function assertImportIsInReview({
  id,
  state,
}: Pick<ImportBatch, 'id' | 'state'>): void {
  if (state !== 'review') {
    throw new DomainError(
      'import_not_in_review',
      `Import ${id} is not in review: state=${state}`,
      {state},
    );
  }
}

export function assertImportHasNoErrors(errors: ImportError[]): void {
  if (errors.length > 0) {
    throw new DomainError(
      'import_has_errors',
      `Cannot save the import without skipInvalid: errorCount=${errors.length}`,
      {errorCount: errors.length},
    );
  }
}
