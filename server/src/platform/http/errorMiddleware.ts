import {DomainError, ERROR_CATALOG} from '@tramo/domain';
import type {NextFunction, Request, Response} from 'express';
import {isDatabaseUnavailable} from '../db/isDatabaseUnavailable.ts';
import {isStorageUnavailable} from '../isStorageUnavailable.ts';

export function rejectUnknownPath(request: Request): never {
  throw new DomainError(
    'not_found',
    `No endpoint for ${request.method} ${request.path}`,
  );
}

function convertToDomainError(error: Error): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new DomainError(
      'service_unavailable',
      'The database is unreachable, read-only or busy; retry the request',
    );
  }
  if (isStorageUnavailable(error)) {
    return new DomainError(
      'service_unavailable',
      'The media directory is full, read-only or absent; retry the request',
    );
  }
  if (error instanceof URIError) {
    return new DomainError(
      'invalid_request',
      'The path has invalid percent-encoding',
      {fields: ['params']},
    );
  }
  return new DomainError(
    'internal_error',
    'The server could not complete the request',
  );
}

export function sendError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {code, message, details} = convertToDomainError(error);
  if (ERROR_CATALOG[code] >= 500) {
    // pino-http writes this property to the request's log line.
    response.err = error;
  }
  response.status(ERROR_CATALOG[code]).json({error: {code, message, details}});
}
