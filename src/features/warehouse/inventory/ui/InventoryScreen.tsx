import {sumBy} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/layout';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useInventory} from '../model/useInventory';
import {InventoryFilterBar} from './InventoryFilterBar';
import {InventoryListHeader} from './InventoryListHeader';
import {InventoryRow} from './InventoryRow';

export function InventoryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const inventory = useInventory();
  const {query, summary, filter, setFilter} = inventory;

  return (
    <Screen
      title={t('menu.Inventory')}
      subtitle={
        summary &&
        joinDetails(
          t('counts.boxes', {
            count: sumBy(summary.statuses, total => total.boxCount),
          }),
          t('counts.shipments', {
            count: sumBy(summary.statuses, total => total.shipmentCount),
          }),
        )
      }
      headerRight={
        <IconButton
          variant="header"
          icon="export-variant"
          label={t('common.exportXlsx')}
          isBusy={inventory.isExporting}
          onPress={inventory.exportInventory}
        />
      }
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="soft"
            icon="barcode-scan"
            label={t('inventory.count')}
            onPress={() => navigation.navigate('InventoryCount')}
          />
          <Button
            fill
            icon="hand-extended-outline"
            label={t('handover.title')}
            onPress={() => navigation.navigate('Handover')}
          />
        </Row>
      }>
      <InventoryFilterBar inventory={inventory} />
      <PagedList
        // Another status starts at the top of its list.
        key={filter.status}
        query={query}
        header={<InventoryListHeader inventory={inventory} />}
        renderItem={item => <InventoryRow item={item} />}
        emptyState={
          Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon="magnify"
              title={t('shipmentSearch.emptyTitle')}
              message={t('inventory.noMatchMessage')}
              action={{
                label: t('shipmentList.clearFilters'),
                icon: 'filter-off-outline',
                onPress: () => setFilter({}),
              }}
            />
          ) : (
            <EmptyState
              icon="warehouse"
              title={t('inventory.emptyTitle')}
              message={t('inventory.emptyMessage')}
              action={{
                label: t('review.action.receive'),
                icon: 'barcode-scan',
                onPress: () => navigation.popTo('Main', {screen: 'Receiving'}),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
