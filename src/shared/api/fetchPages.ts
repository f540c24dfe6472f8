import {
  MAX_PAGE_SIZE,
  type Endpoint,
  type EndpointResponse,
  type Page,
} from '@tramo/domain';
import type {ApiClient} from './createApiClient';
import type {RequestInput} from './createTransport';

export type PageItem<E extends Endpoint> =
  EndpointResponse<E> extends Page<infer Item> ? Item : never;

export function fetchPage<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: RequestInput<E>,
  page: {cursor?: string; limit?: number},
): Promise<Page<PageItem<E>>> {
  const {query} = input as {query: object};
  return api.request(endpoint, {
    ...input,
    query: {...query, ...page},
  }) as Promise<Page<PageItem<E>>>;
}

export async function fetchAllItems<E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  input: RequestInput<E>,
): Promise<PageItem<E>[]> {
  const items: PageItem<E>[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(api, endpoint, input, {
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
