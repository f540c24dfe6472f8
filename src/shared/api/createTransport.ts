import {
  formatEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tramo/domain';
import axios from 'axios';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {FileSystem, LocalFile} from '@/shared/device/files';
import {ApiError, convertToApiError} from './ApiError';

const IDLE_TIMEOUT_MS = 15_000;

export type RequestInput<E extends Endpoint> = EndpointInput<E> &
  (E extends {maxFileBytes: number} ? {file: LocalFile} : unknown);

export interface RequestOptions {
  /** Makes a repeat of this request return the first response. */
  idempotencyKey?: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** Sends one HTTP request and converts its failure to an `ApiError`. */
export type Transport = <E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options?: RequestOptions & {accessToken?: string},
) => Promise<EndpointResponse<E>>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, string | undefined>;
  file?: LocalFile;
}

function buildFormData(
  files: FileSystem,
  file: LocalFile,
  fields: RequestParts['body'] = {},
): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  formData.append('file', files.createUploadPart(file));
  return formData;
}

function readResponseData(endpoint: Endpoint, data: unknown): unknown {
  if (endpoint.responseMediaType) {
    return new Uint8Array(data as ArrayBuffer);
  }
  // axios returns a body that is not JSON as text.
  if (endpoint.response && (typeof data !== 'object' || data === null)) {
    throw new ApiError('invalid_response');
  }
  return data;
}

export function createTransport(
  apiUrl: string,
  {files, httpAdapter}: Pick<DeviceServices, 'files' | 'httpAdapter'>,
): Transport {
  const http = axios.create({baseURL: apiUrl, adapter: httpAdapter});

  return async (
    endpoint,
    input,
    {accessToken, idempotencyKey, onUploadProgress} = {},
  ) => {
    const {params, query, body, file} = input as RequestParts;

    // axios's own timeout limits the whole call, which would abort a slow upload that is making progress.
    const abortController = new AbortController();
    let idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
    function reportProgress({progress = 0}: {progress?: number}): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
      onUploadProgress?.(progress);
    }

    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: formatEndpointPath(endpoint, params),
        params: query,
        data: file ? buildFormData(files, file, body) : body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
        responseType: endpoint.responseMediaType ? 'arraybuffer' : undefined,
        signal: abortController.signal,
        onUploadProgress: file && reportProgress,
      })
      .catch((error: unknown) => Promise.reject(convertToApiError(error)))
      .finally(() => clearTimeout(idleTimer));
    return readResponseData(endpoint, response.data) as EndpointResponse<
      typeof endpoint
    >;
  };
}
