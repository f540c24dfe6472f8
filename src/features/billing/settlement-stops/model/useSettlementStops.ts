import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  settlementEndpoints,
  type SettlementStop,
  type WorkLine,
} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

export function useSettlementStops(
  settlementId: string,
  {kind, dateFrom, dateTo, reversedNumber}: WorkLine,
): UseInfiniteQueryResult<SettlementStop[]> {
  return usePagedQuery(settlementEndpoints.listStops, {
    params: {id: settlementId},
    query: {
      kind,
      dateFrom,
      dateTo,
      reversedNumber: reversedNumber ?? undefined,
    },
  });
}
