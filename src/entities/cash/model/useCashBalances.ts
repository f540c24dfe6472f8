import type {UseQueryResult} from '@tanstack/react-query';
import {cashEndpoints, type CashBalance} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** Without `driverId`, it lists every driver who has held money. */
export function useCashBalances(
  driverId?: string,
): UseQueryResult<{items: CashBalance[]}> {
  return useApiQuery(cashEndpoints.listBalances, {query: {driverId}});
}
