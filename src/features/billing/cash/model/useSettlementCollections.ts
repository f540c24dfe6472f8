import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {cashEndpoints, type SettlementCollection} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {SettlementSource} from '@/shared/navigation/settlementParams';

export function useSettlementCollections(
  source: SettlementSource,
): UseInfiniteQueryResult<SettlementCollection[]> {
  const isClosed = 'settlementId' in source;
  const input = isClosed
    ? {params: {id: source.settlementId}, query: {}}
    : {query: source};
  return usePagedQuery(
    isClosed
      ? cashEndpoints.listCollections
      : cashEndpoints.listPreviewCollections,
    input,
  );
}
