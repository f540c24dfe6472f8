import {z} from 'zod';
import {XLSX_MEDIA_TYPE, type EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {codePrefixSchema} from '../settings/client.ts';
import {
  importBatchSchema,
  importEditsSchema,
  importListItemSchema,
  importOptionsSchema,
  importRowSchema,
} from './importBatch.ts';
import {columnMappingSchema} from './importFields.ts';
import {headerRowSchema, importAnswersSchema} from './importLayout.ts';
import {IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES} from './importLimits.ts';

const rowNumberSchema = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(IMPORT_LIMITS.rowCount.limit);
export const rowParamsSchema = idParamsSchema.extend({row: rowNumberSchema});

const importRowQuerySchema = pageQuerySchema.extend({
  cursor: rowNumberSchema.optional(),
  /** `included` is `valid` and `invalid` together. */
  status: z.enum(['valid', 'invalid', 'included', 'excluded']).optional(),
});
export type ImportRowQuery = z.output<typeof importRowQuerySchema>;

const newImportSchema = importOptionsSchema.partial().extend({
  ...importAnswersSchema.omit({typeWords: true}).shape,
  clientId: idSchema,
  /** One of the `details.sheetNames` of a `file_several_sheets` error. */
  sheetName: createTextSchema(200).optional(),
});
export type NewImport = z.output<typeof newImportSchema>;

const importChangesSchema = importOptionsSchema.partial().extend({
  ...importAnswersSchema.shape,
  headerRow: headerRowSchema.optional(),
});
export type ImportChanges = z.output<typeof importChangesSchema>;

export const importEndpoints = {
  list: {
    method: 'get',
    path: '/imports',
    summary: 'List the import batches that were not discarded, newest first',
    permission: 'runOperations',
    query: pageQuerySchema,
    response: createPageSchema(importListItemSchema),
  },
  create: {
    method: 'post',
    path: '/imports',
    summary: "Upload a client's file for validation",
    permission: 'runOperations',
    body: newImportSchema,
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
  update: {
    method: 'patch',
    path: '/imports/:id',
    summary: "Change a batch's defaults, or how its file is read",
    permission: 'runOperations',
    params: idParamsSchema,
    body: importChangesSchema,
    response: importBatchSchema,
  },
  listRows: {
    method: 'get',
    path: '/imports/:id/rows',
    summary: 'List the rows of an open batch',
    permission: 'runOperations',
    params: idParamsSchema,
    query: importRowQuerySchema,
    response: createPageSchema(importRowSchema),
  },
  getRow: {
    method: 'get',
    path: '/imports/:id/rows/:row',
    summary: 'Read one row of an open batch',
    permission: 'runOperations',
    params: rowParamsSchema,
    response: importRowSchema,
  },
  updateRow: {
    method: 'patch',
    path: '/imports/:id/rows/:row',
    summary: 'Correct, drop or include a row, and validate the batch again',
    permission: 'runOperations',
    params: rowParamsSchema,
    body: importEditsSchema,
    response: importBatchSchema,
  },
  setColumnMapping: {
    method: 'put',
    path: '/imports/:id/column-mapping',
    summary: 'Confirm or change the mapping, and store it for the client',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({columnMapping: columnMappingSchema}),
    response: importBatchSchema,
  },
  setCodePrefix: {
    method: 'put',
    path: '/imports/:id/code-prefix',
    summary:
      "Give the batch's client a code prefix, and validate the batch again",
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({codePrefix: codePrefixSchema.min(1)}),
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
  getTemplate: {
    method: 'get',
    path: '/import-template',
    summary:
      "Download an empty workbook with headers in the company's language",
    permission: 'runOperations',
    responseMediaType: XLSX_MEDIA_TYPE,
  },
} as const satisfies EndpointGroup;
