import type {UseQueryResult} from '@tanstack/react-query';
import {
  groupBy,
  settlementEndpoints,
  sumAmounts,
  type PartyBalance,
  type PartyType,
} from '@tramo/domain';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {useApiQuery} from '@/shared/api/queryHooks';

interface Balances {
  query: UseQueryResult;
  balances: PartyBalance[];
  /** One per currency. */
  totals: {amount: string; currency: string}[];
}

export function useBalances(
  partyType: PartyType,
  period: PeriodChoice,
): Balances {
  const query = useApiQuery(settlementEndpoints.listBalances, {query: period});
  const balances = (query.data?.items ?? []).filter(
    balance => balance.partyType === partyType,
  );
  const totals = [...groupBy(balances, balance => balance.currency)].map(
    ([currency, group]) => ({
      currency,
      amount: sumAmounts(group.flatMap(balance => balance.lines)),
    }),
  );
  return {query, balances, totals};
}
