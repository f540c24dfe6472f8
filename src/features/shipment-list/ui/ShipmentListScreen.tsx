import {SHIPMENT_STATES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {ShipmentStateBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useShipmentList} from '../model/useShipmentList';

export function ShipmentListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {query, filter, setFilter} = useShipmentList();

  return (
    <Screen
      title={t('menu.Shipments')}
      subtitle={filter.scope && t('common.today')}>
      <Tabs
        tabs={[
          {value: 'all' as const, label: t('shipmentList.allStates')},
          ...SHIPMENT_STATES.map(value => ({
            value,
            label: t(`shipmentState.${value}`),
          })),
        ]}
        value={filter.state ?? 'all'}
        onChange={state => setFilter(state === 'all' ? {} : {state})}
      />
      <PagedList
        query={query}
        renderItem={shipment => (
          <ListRow
            title={getShipmentTitle(shipment)}
            subtitle={`${shipment.trackingCode}\n${shipment.addressText}`}
            trailing={<ShipmentStateBadge state={shipment.state} />}
          />
        )}
        emptyState={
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
        }
      />
    </Screen>
  );
}
