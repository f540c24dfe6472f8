import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClosedSettlements} from '@/entities/settlement/model/useClosedSettlements';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';

export function MyStatementsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortPeriod} = useSettlementFormatters();
  const query = useClosedSettlements();

  return (
    <Screen title={t('menu.MyStatements')}>
      <PagedList
        query={query}
        renderItem={({id, number, periodFrom, periodTo, total, currency}) => (
          <ListRow
            leading={<Icon name="file-document-outline" color="brand" />}
            title={formatShortPeriod(periodFrom, periodTo)}
            subtitle={t('settlement.numbered', {number})}
            trailing={<AmountText amount={total} currency={currency} />}
            onPress={() =>
              navigation.navigate('SettlementDetail', {settlementId: id})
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
