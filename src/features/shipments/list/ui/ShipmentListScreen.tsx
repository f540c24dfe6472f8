import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentList} from '@/entities/shipment/ui/ShipmentList';
import {ShipmentSearchField} from '@/entities/shipment/ui/ShipmentSearchField';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {useShipmentList} from '../model/useShipmentList';
import {ShipmentFilterBar} from './ShipmentFilterBar';

export function ShipmentListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {filter, setFilter, exportShipments, isExporting} = useShipmentList();
  const hasFilter = Object.values(filter).some(Boolean);

  return (
    <Screen
      title={t('menu.Shipments')}
      headerRight={
        <>
          <IconButton
            variant="header"
            icon="export-variant"
            label={t('common.exportXlsx')}
            isBusy={isExporting}
            onPress={exportShipments}
          />
          <IconButton
            variant="header"
            icon="plus"
            label={t('shipmentForm.createTitle')}
            onPress={() => navigation.navigate('NewShipment')}
          />
        </>
      }
      headerBottom={
        <ShipmentSearchField
          value={filter.search ?? ''}
          onChange={search => setFilter({...filter, search})}
        />
      }>
      <ShipmentFilterBar
        filter={filter}
        onChange={changes => setFilter({...filter, ...changes})}
      />
      <ShipmentList
        filter={filter}
        emptyState={
          hasFilter ? (
            <EmptyState
              icon="magnify"
              title={t('shipmentSearch.emptyTitle')}
              message={t('shipmentSearch.emptyMessage')}
              action={{
                label: t('shipmentList.clearFilters'),
                icon: 'filter-off-outline',
                onPress: () => setFilter({}),
              }}
            />
          ) : (
            <EmptyState
              icon="package-variant"
              title={t('shipmentList.emptyTitle')}
              message={t('shipmentList.emptyMessage')}
              action={{
                label: t('import.title'),
                icon: 'file-upload-outline',
                onPress: () => navigation.popTo('Main', {screen: 'Import'}),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
