import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {cashEndpoints, type CashEntry} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

export function useCashEntries(
  driverId?: string,
): UseInfiniteQueryResult<CashEntry[]> {
  return usePagedQuery(cashEndpoints.listEntries, {query: {driverId}});
}
