import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  settlementEndpoints,
  type SettlementStop,
  type WorkLine,
} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {SettlementSource} from '@/shared/navigation/settlementParams';

export function useSettlementStops(
  source: SettlementSource,
  {kind, dateFrom, dateTo, reversedNumber, rateId}: WorkLine,
): UseInfiniteQueryResult<SettlementStop[]> {
  const query = {
    kind,
    dateFrom,
    dateTo,
    rateId,
    reversedNumber: reversedNumber ?? undefined,
  };
  const isClosed = 'settlementId' in source;
  const input = isClosed
    ? {params: {id: source.settlementId}, query}
    : {query: {...source, ...query}};
  return usePagedQuery(
    isClosed
      ? settlementEndpoints.listStops
      : settlementEndpoints.listPreviewStops,
    input,
  );
}
