import type {UseQueryResult} from '@tanstack/react-query';
import {settlementEndpoints, type PayEstimate} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

export function usePayEstimate(): UseQueryResult<PayEstimate> {
  return useApiQuery(settlementEndpoints.getEstimate, {});
}
