import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClosedSettlements} from '@/entities/settlement/model/useClosedSettlements';
import {PaymentAmount} from '@/entities/settlement/ui/PaymentAmount';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {usePayEstimate} from '../model/usePayEstimate';
import {EstimateCard} from './EstimateCard';

export function MyStatementsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortPeriod} = useFormatters();
  const query = useClosedSettlements();
  const estimate = usePayEstimate();

  return (
    <Screen title={t('menu.MyStatements')}>
      <PagedList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), estimate.refetch()])}
        header={estimate.data && <EstimateCard estimate={estimate.data} />}
        renderItem={settlement => (
          <ListRow
            leading={<Icon name="file-document-outline" color="brand" />}
            title={formatShortPeriod(
              settlement.periodFrom,
              settlement.periodTo,
            )}
            subtitle={t('settlement.numbered', {number: settlement.number})}
            trailing={<PaymentAmount settlement={settlement} />}
            onPress={() =>
              navigation.navigate('SettlementDetail', {
                settlementId: settlement.id,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="file-document-outline"
            title={t('myStatements.emptyTitle')}
            message={t('myStatements.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
