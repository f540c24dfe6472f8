import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  settlementEndpoints,
  type Settlement,
  type SettlementQuery,
} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';

/** A driver gets only their own. */
export function useClosedSettlements(
  paymentStatus?: SettlementQuery['paymentStatus'],
): UseInfiniteQueryResult<Settlement[]> {
  return usePagedQuery(settlementEndpoints.list, {
    query: {state: 'closed', paymentStatus},
  });
}
