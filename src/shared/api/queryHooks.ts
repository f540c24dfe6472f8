import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Endpoint, EndpointResponse, Page} from '@tramo/domain';
import {useServices} from '../services/AppServices';
import type {RequestInput} from './createTransport';
import {fetchAllItems, fetchPage, type PageItem} from './fetchPages';

// Each hook subscribes only while its screen is focused. A hidden screen therefore sends no
// requests, and a screen refetches when the user returns to it.

interface QueryOptions {
  enabled?: boolean;
  /** `static` also ignores invalidation. */
  staleTime?: number | 'static';
  refetchInterval?: number;
  placeholderData?: typeof keepPreviousData;
}

export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
): QueryKey {
  return [endpoint.path, input];
}

/** Stores a command's response as the result of a query, so that its screen needs no request first. */
export function cacheResponse<E extends Endpoint>(
  queryClient: QueryClient,
  endpoint: E,
  input: RequestInput<E>,
  response: EndpointResponse<E>,
): void {
  queryClient.setQueryData<EndpointResponse<E>>(
    getQueryKey(endpoint, input),
    response,
  );
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options?: QueryOptions,
): UseQueryResult<EndpointResponse<E>> {
  const {api} = useServices();
  return useQuery({
    queryKey: getQueryKey(endpoint, input),
    queryFn: () => api.request(endpoint, input),
    subscribed: useIsFocused(),
    ...options,
  });
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Reads a list endpoint one page at a time, for `PagedList`. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options?: QueryOptions,
): UseInfiniteQueryResult<PageItem<E>[]> {
  const {api} = useServices();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, input), 'paged'],
    queryFn: ({pageParam}) =>
      fetchPage(api, endpoint, input, {cursor: pageParam}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Reads every page of a short list, such as the clients or the drivers. */
export function useListQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  options?: QueryOptions,
): UseQueryResult<PageItem<E>[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...getQueryKey(endpoint, input), 'all'],
    queryFn: () => fetchAllItems(api, endpoint, input),
    subscribed: useIsFocused(),
    ...options,
  });
}
