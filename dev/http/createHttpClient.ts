import {
  formatEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tramo/domain';

interface RequestExtras {
  file?: {name: string; bytes: Uint8Array};
  headers?: Record<string, string>;
}

interface RequestParts extends RequestExtras {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: Record<string, string>;
}

interface HttpResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of any other content. */
  body: unknown;
}

/** Calls the API from scripts, tests and benchmarks. */
export interface HttpClient {
  /** Resolves with the response, whatever its status. */
  send<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & RequestExtras,
  ): Promise<HttpResponse>;
  /** Resolves with the body of a successful response, and rejects on any other. */
  request<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & RequestExtras,
  ): Promise<EndpointResponse<E>>;
}

function encodeBody({body, file}: RequestParts): FormData | string | undefined {
  if (!file) {
    return JSON.stringify(body);
  }
  const formData = new FormData();
  Object.entries(body ?? {}).forEach(([name, value]) =>
    formData.append(name, value),
  );
  formData.append('file', new File([new Uint8Array(file.bytes)], file.name));
  return formData;
}

export function createHttpClient(
  apiUrl: string,
  getAccessToken?: () => string | Promise<string>,
): HttpClient {
  async function sendRequest(
    endpoint: Endpoint,
    input: object = {},
  ): Promise<HttpResponse> {
    const {params, query = {}, headers} = input as RequestParts;
    const search = new URLSearchParams(
      Object.entries(query).filter(
        (entry): entry is [string, string] => entry[1] !== undefined,
      ),
    );
    const body = encodeBody(input);
    const response = await fetch(
      `${apiUrl}${formatEndpointPath(endpoint, params)}?${search.toString()}`,
      {
        method: endpoint.method.toUpperCase(),
        headers: {
          ...(getAccessToken && {
            Authorization: `Bearer ${await getAccessToken()}`,
          }),
          ...(typeof body === 'string' && {'Content-Type': 'application/json'}),
          ...headers,
        },
        body,
        // The API never redirects, and fetch copies each request that might be redirected.
        redirect: 'error',
      },
    );
    const isJson = response.headers
      .get('Content-Type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? JSON.parse(await response.text())
        : new Uint8Array(await response.arrayBuffer()),
    };
  }

  return {
    send: sendRequest,
    async request(endpoint, input) {
      const {status, body} = await sendRequest(endpoint, input);
      if (status >= 300) {
        throw new Error(
          `${endpoint.method} ${endpoint.path} failed: status=${status}, body=${JSON.stringify(body)}`,
        );
      }
      return body as EndpointResponse<typeof endpoint>;
    },
  };
}
