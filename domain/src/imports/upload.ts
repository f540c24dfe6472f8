import type {z} from 'zod';
import {DomainError} from '../errors/DomainError.ts';
import {
  importBatchSchema,
  type ExclusionReason,
  type ImportError,
  type ImportRow,
} from './importBatch.ts';
import type {ParsedRow} from './parsedRow.ts';

// An upload is an import that a client sent through the portal.

const MAX_OPEN_UPLOAD_COUNT = 10;

export const openUploadSchema = importBatchSchema.pick({
  id: true,
  clientName: true,
  fileName: true,
  rows: true,
  needsColumnCheck: true,
  createdAt: true,
});
export type OpenUpload = z.output<typeof openUploadSchema>;

/** It persists after the import's rows are deleted, so it holds no recipient's data. */
export interface UnsavedRow {
  /** The row's number in the client's own file. */
  fileRow: number;
  trackingCode: string | null;
  reasons: {
    code: ImportError['code'] | ExclusionReason;
    field?: ImportError['field'];
  }[];
}

/** `checkedRows` are the validated `parsedRows`, in the same order. */
export function listUnsavedRows(
  checkedRows: ImportRow[],
  parsedRows: ParsedRow[],
): UnsavedRow[] {
  return checkedRows
    .filter(({shipment}) => shipment === null)
    .map(({row, exclusionReason, errors}) => ({
      fileRow: parsedRows[row - 1]?.fileRow ?? row,
      trackingCode: parsedRows[row - 1]?.codes[0] ?? null,
      reasons: exclusionReason
        ? [{code: exclusionReason}]
        : errors.map(({code, field}) => ({code, field})),
    }));
}

/** Keeps one client from exhausting the company's limit of open imports. */
export function assertCanAddUpload(openUploadCount: number): void {
  if (openUploadCount >= MAX_OPEN_UPLOAD_COUNT) {
    throw new DomainError(
      'too_many_open_imports',
      `The client's open uploads have reached limit=${MAX_OPEN_UPLOAD_COUNT}`,
      {limit: MAX_OPEN_UPLOAD_COUNT},
    );
  }
}
