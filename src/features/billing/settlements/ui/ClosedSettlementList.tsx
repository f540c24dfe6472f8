import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClosedSettlements} from '@/entities/settlement/model/useClosedSettlements';
import {PaymentAmount} from '@/entities/settlement/ui/PaymentAmount';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';

const FILTERS = ['all', 'unpaid'] as const;
const PARTY_ICONS = {driver: 'account-outline', client: 'domain'} as const;

export function ClosedSettlementList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortPeriod} = useFormatters();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useClosedSettlements(filter === 'all' ? undefined : filter);

  return (
    <PagedList
      query={query}
      header={
        <ChipGroup
          options={FILTERS.map(value => ({
            value,
            label: t(`paymentStatus.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={settlement => (
        <ListRow
          leading={
            <Icon name={PARTY_ICONS[settlement.partyType]} color="brand" />
          }
          title={settlement.partyName}
          subtitle={joinDetails(
            settlement.number,
            formatShortPeriod(settlement.periodFrom, settlement.periodTo),
          )}
          trailing={<PaymentAmount showsUnpaid settlement={settlement} />}
          onPress={() =>
            navigation.navigate('SettlementDetail', {
              settlementId: settlement.id,
            })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="file-check-outline"
          title={t(
            filter === 'all'
              ? 'settlements.noClosedTitle'
              : 'paymentStatus.nonePendingTitle',
          )}
          message={t(
            filter === 'all'
              ? 'settlements.noClosedMessage'
              : 'paymentStatus.nonePendingMessage',
          )}
        />
      }
    />
  );
}
