import {
  ERROR_CATALOG,
  errorResponseSchema,
  type ErrorCode,
} from '@tramo/domain';
import {isAxiosError} from 'axios';

/** `invalid_response` is a response that did not come from the API, such as a proxy's or a captive portal's page. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The API's HTTP status; null when the API did not respond. */
  readonly status: number | null;
  readonly details: Record<string, unknown>;

  constructor(
    code: ApiErrorCode,
    status: number | null = null,
    details: Record<string, unknown> = {},
  ) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 429 || error.status >= 500)
  );
}

/** A request for a file receives its error body as bytes too. */
function decodeErrorBody(body: unknown, isBinary: boolean): unknown {
  try {
    return isBinary
      ? JSON.parse(
          new TextDecoder().decode(new Uint8Array(body as ArrayBuffer)),
        )
      : body;
  } catch {
    return null;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    return new ApiError('network_error');
  }
  const {status, config} = error.response;
  const body = errorResponseSchema.safeParse(
    decodeErrorBody(error.response.data, config.responseType === 'arraybuffer'),
  );
  if (!body.success) {
    // A proxy's body limit refuses every retry too, unlike its other errors.
    return status === 413
      ? new ApiError('request_too_large', status)
      : new ApiError('invalid_response');
  }
  // A newer server can send a code that this version of the app cannot translate.
  const {code, details} = body.data.error;
  return new ApiError(
    code in ERROR_CATALOG ? (code as ErrorCode) : 'internal_error',
    status,
    details,
  );
}
