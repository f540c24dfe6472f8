import {QueryObserver} from '@tanstack/react-query';
import {createQueryClient} from '@/shared/api/createQueryClient';
import {createQueryRefresher} from './createQueryRefresher';

function observeQuery(path) {
  const queryClient = createQueryClient(Infinity);
  const fetchData = jest.fn().mockResolvedValue({});
  new QueryObserver(queryClient, {
    queryKey: [path],
    queryFn: fetchData,
    initialData: {},
    staleTime: Infinity,
  }).subscribe(() => {});
  return {fetchData, ...createQueryRefresher(queryClient)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of 100 changes refetches once at its start and once after it', async () => {
  const {fetchData, requestRefresh} = observeQuery('/dashboard');

  for (let index = 0; index < 100; index++) {
    requestRefresh('operations');
    await jest.advanceTimersByTimeAsync(5);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchData).toHaveBeenCalledTimes(2);
});

test('a scan does not refetch the settings', async () => {
  const {fetchData, requestRefresh} = observeQuery('/clients');

  requestRefresh('operations');
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchData).not.toHaveBeenCalled();
});
