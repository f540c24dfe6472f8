import {QueryClient} from '@tanstack/react-query';
import {isTransientError} from './ApiError';

/** `gcTime` is how long unused results stay cached. */
export function createQueryClient(gcTime = 5 * 60 * 1000): QueryClient {
  // With networkMode 'always' an offline request fails, and the screen says so, instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime,
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error),
      },
      mutations: {gcTime, networkMode: 'always'},
    },
  });
}
