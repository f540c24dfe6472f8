import {DomainError, ERROR_CATALOG} from '@tramo/domain';
import type {ErrorRequestHandler, Request, Response} from 'express';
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

/** Sets the status and logs a server error, before `sendBody`. */
export function createErrorHandler(
  sendBody: (response: Response, error: DomainError) => void,
): ErrorRequestHandler {
  return (error: Error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const domainError = convertToDomainError(error);
    const status = ERROR_CATALOG[domainError.code];
    if (status >= 500) {
      // pino-http writes this property to the request's log line.
      response.err = error;
    }
    sendBody(response.status(status), domainError);
  };
}

export const sendError = createErrorHandler(
  (response, {code, message, details}) => {
    response.json({error: {code, message, details}});
  },
);
