import type {UseQueryResult} from '@tanstack/react-query';
import {
  settlementEndpoints,
  sumByCurrency,
  type CurrencyAmount,
  type PartyBalance,
  type PartyType,
} from '@tramo/domain';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {useApiQuery} from '@/shared/api/queryHooks';

interface Balances {
  query: UseQueryResult;
  balances: PartyBalance[];
  /** One per currency. */
  totals: CurrencyAmount[];
}

export function useBalances(
  partyType: PartyType,
  period: PeriodChoice,
): Balances {
  const query = useApiQuery(settlementEndpoints.listBalances, {query: period});
  const balances = (query.data?.items ?? []).filter(
    balance => balance.partyType === partyType,
  );
  const totals = sumByCurrency(
    balances.map(({total, currency}) => ({amount: total, currency})),
  );
  return {query, balances, totals};
}
