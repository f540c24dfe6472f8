import {z} from 'zod';
import type {ErrorCode} from './errorCatalog.ts';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
  })
  .meta({id: 'Error'});

/** A refusal that the caller can act on. The app interpolates `details` into the translation of `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(
    code: ErrorCode,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}

export function createNotFoundError(resource: string, id: string): DomainError {
  return new DomainError('not_found', `No ${resource} with id=${id}`, {
    resource,
    id,
  });
}

/** Returns `record`, or throws `not_found` when the lookup of `id` returned nothing. */
export function requireRecord<Value>(
  record: Value | null | undefined,
  resource: string,
  id: string,
): Value {
  if (record === undefined || record === null) {
    throw createNotFoundError(resource, id);
  }
  return record;
}
