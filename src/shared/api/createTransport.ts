import {
  formatEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tramo/domain';
import axios, {type AxiosResponse} from 'axios';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {FileSystem, LocalFile} from '@/shared/device/files';
import {ApiError, convertToApiError} from './ApiError';
import {createTransferRunner, REQUEST_TIMEOUT_MS} from './createTransferRunner';

/** The size of a download is unknown when its timeout is set. */
const ASSUMED_DOWNLOAD_BYTES = 300_000;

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
  const runTransfer = createTransferRunner();

  return async (
    endpoint,
    input,
    {accessToken, idempotencyKey, onUploadProgress} = {},
  ) => {
    const {params, query, body, file} = input as RequestParts;
    const url = formatEndpointPath(endpoint, params);

    function sendRequest(timeoutMs: number): Promise<AxiosResponse<unknown>> {
      return http
        .request<unknown>({
          method: endpoint.method,
          url,
          params: query,
          data: file ? buildFormData(files, file, body) : body,
          headers: {
            Authorization: accessToken && `Bearer ${accessToken}`,
            'Idempotency-Key': idempotencyKey,
          },
          responseType: endpoint.responseMediaType ? 'arraybuffer' : undefined,
          // Native code enforces this. Android stops JavaScript timers while another app is in front.
          timeout: timeoutMs,
          onUploadProgress:
            onUploadProgress &&
            (({progress = 0}) => onUploadProgress(progress)),
        })
        .catch((error: unknown) => Promise.reject(convertToApiError(error)));
    }

    let response: AxiosResponse<unknown>;
    if (file) {
      const byteCount = await files.getSize(file.uri);
      response = await runTransfer({key: file.uri, byteCount}, sendRequest);
    } else if (endpoint.responseMediaType) {
      response = await runTransfer(
        {key: url, byteCount: ASSUMED_DOWNLOAD_BYTES},
        sendRequest,
      );
    } else {
      response = await sendRequest(endpoint.timeoutMs ?? REQUEST_TIMEOUT_MS);
    }
    return readResponseData(endpoint, response.data) as EndpointResponse<
      typeof endpoint
    >;
  };
}
