import {
  groupBy,
  settlementEndpoints,
  sumAmounts,
  type PartyBalance,
  type PartyType,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {NoPartiesState} from '@/entities/settlement/ui/NoPartiesState';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import {useApiQuery} from '@/shared/api/queryHooks';
import {QueryView} from '@/shared/ui/QueryView';
import {CardList} from '@/shared/ui/VirtualList';
import {BalanceRow} from './BalanceRow';

interface BalanceListProps {
  partyType: PartyType;
  period: PeriodChoice;
}

function sumTotals(balances: PartyBalance[]): string {
  return sumAmounts(balances.flatMap(balance => balance.lines));
}

export function BalanceList({
  partyType,
  period,
}: BalanceListProps): ReactElement {
  const query = useApiQuery(settlementEndpoints.listBalances, {query: period});
  const balances = (query.data?.items ?? []).filter(
    balance => balance.partyType === partyType,
  );
  const balancesByCurrency = groupBy(balances, balance => balance.currency);

  return (
    <QueryView query={query}>
      {() => (
        <CardList
          key={partyType}
          items={balances}
          getKey={balance => balance.partyId}
          onRefresh={query.refetch}
          header={[...balancesByCurrency].map(([currency, group]) => (
            <TotalCard
              key={currency}
              partyType={partyType}
              amount={sumTotals(group)}
              currency={currency}
            />
          ))}
          renderItem={balance => <BalanceRow balance={balance} />}
          emptyState={<NoPartiesState partyType={partyType} />}
        />
      )}
    </QueryView>
  );
}
