import type {UseQueryResult} from '@tanstack/react-query';
import {settlementEndpoints, type Settlement} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

export function useSettlement(
  settlementId: string,
): UseQueryResult<Settlement> {
  return useApiQuery(settlementEndpoints.get, {params: {id: settlementId}});
}
