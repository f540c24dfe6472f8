import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {settlementEndpoints, type SettlementView} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {SettlementSource} from '@/shared/navigation/settlementParams';

export function useSettlement(
  source: SettlementSource,
): UseQueryResult<SettlementView> {
  const isClosed = 'settlementId' in source;
  const input = isClosed
    ? {params: {id: source.settlementId}}
    : {query: source};
  return useApiQuery(
    isClosed ? settlementEndpoints.get : settlementEndpoints.getPreview,
    input,
    {placeholderData: keepPreviousData},
  );
}
