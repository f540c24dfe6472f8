import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useSettlementCollections} from '../model/useSettlementCollections';

export function SettlementCollectionsScreen({
  route: {params},
}: ScreenProps<'SettlementCollections'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormatters();
  const query = useSettlementCollections(params.source);

  return (
    <Screen title={t('collections.title')} subtitle={params.clientName}>
      <PagedList
        query={query}
        renderItem={({
          shipmentId,
          trackingCode,
          date,
          method,
          amount,
          currency,
        }) => (
          <ListRow
            title={trackingCode}
            subtitle={joinDetails(
              formatShortDate(date),
              t(`payment.method.${method}`),
              Number(amount) < 0 && t('cash.entry.refund'),
            )}
            trailing={<AmountText amount={amount} currency={currency} />}
            onPress={() => navigation.navigate('ShipmentDetail', {shipmentId})}
          />
        )}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('cash.emptyTitle')}
            message={t('cash.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
