import type {PartyType} from '@tramo/domain';
import type {ReactElement} from 'react';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {NoPartiesState} from '@/entities/settlement/ui/NoPartiesState';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import {QueryView} from '@/shared/ui/QueryView';
import {CardList} from '@/shared/ui/VirtualList';
import {useBalances} from '../model/useBalances';
import {BalanceRow} from './BalanceRow';

interface BalanceListProps {
  partyType: PartyType;
  period: PeriodChoice;
}

export function BalanceList({
  partyType,
  period,
}: BalanceListProps): ReactElement {
  const {query, balances, totals} = useBalances(partyType, period);

  return (
    <QueryView query={query}>
      {() => (
        <CardList
          key={partyType}
          items={balances}
          getKey={balance => balance.partyId}
          onRefresh={query.refetch}
          header={totals.map(total => (
            <TotalCard key={total.currency} partyType={partyType} {...total} />
          ))}
          renderItem={balance => <BalanceRow balance={balance} />}
          emptyState={<NoPartiesState partyType={partyType} />}
        />
      )}
    </QueryView>
  );
}
