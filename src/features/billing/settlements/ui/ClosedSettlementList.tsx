import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClosedSettlements} from '@/entities/settlement/model/useClosedSettlements';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';

const PARTY_ICONS = {driver: 'account-outline', client: 'domain'} as const;

export function ClosedSettlementList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortPeriod} = useSettlementFormatters();
  const query = useClosedSettlements();

  return (
    <PagedList
      query={query}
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
          trailing={
            <AmountText
              amount={settlement.total}
              currency={settlement.currency}
            />
          }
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
          title={t('settlements.noClosedTitle')}
          message={t('settlements.noClosedMessage')}
        />
      }
    />
  );
}
