import type {z} from 'zod';
import type {Permission} from '../accounts/permissions.ts';

export const PDF_MEDIA_TYPE = 'application/pdf';
export const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** One HTTP operation. The server validates requests with it and the app derives its types from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/routes/:id`. */
  path: string;
  summary: string;
  permission: Permission | 'public';
  params?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body or, with `maxFileBytes`, the text fields of a multipart body. */
  body?: z.ZodType;
  /** Makes the request multipart, with one part named `file`. */
  maxFileBytes?: number;
  /** How long the app waits for an operation that is slow by design. */
  timeoutMs?: number;
  /** The success status, when it is not 200. */
  status?: 201 | 204;
  /** Returns true for a response that is stored but awaits a decision; its status is 202. */
  isDeferred?(response: unknown): boolean;
  response?: z.ZodType;
  /** Set instead of `response` when the response is a file. */
  responseMediaType?: string;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<
  E extends Endpoint,
  File = Uint8Array,
> = E extends {response: z.ZodType}
  ? z.output<E['response']>
  : E extends {responseMediaType: string}
    ? File
    : void;

export function formatEndpointPath(
  endpoint: Endpoint,
  params: Record<string, unknown> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
