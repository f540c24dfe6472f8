import type {Endpoint, EndpointResponse} from '@tramo/domain';
import type {Response} from 'express';

export interface FileResult {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export type EndpointResult<E extends Endpoint> = EndpointResponse<
  E,
  FileResult
>;

export function sendFile(
  response: Response,
  {name, mediaType, bytes}: FileResult,
): void {
  response.attachment(name).type(mediaType).send(bytes);
}

export function sendResult(
  endpoint: Endpoint,
  response: Response,
  result: unknown,
): void {
  const status = endpoint.isDeferred?.(result) ? 202 : (endpoint.status ?? 200);
  response.status(status).set('Cache-Control', 'no-store');
  if (endpoint.responseMediaType) {
    sendFile(response, result as FileResult);
  } else if (endpoint.response) {
    response.json(result);
  } else {
    response.end();
  }
}
