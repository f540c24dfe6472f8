import type {ShipmentFilter} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {PagedList} from '@/shared/ui/PagedList';
import {getShipmentTitle} from '../model/shipmentAppearance';
import {useShipmentSearch} from '../model/useShipmentSearch';
import {ShipmentStateBadge} from './ShipmentBadges';

interface ShipmentListProps {
  filter: ShipmentFilter;
  /** Replaces the default, which suggests another search. */
  emptyState?: ReactElement;
}

export function ShipmentList({
  filter,
  emptyState,
}: ShipmentListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useShipmentSearch(filter);

  return (
    <PagedList
      query={query}
      renderItem={shipment => (
        <ListRow
          title={getShipmentTitle(shipment)}
          subtitle={`${shipment.trackingCode}\n${shipment.addressText}`}
          trailing={<ShipmentStateBadge state={shipment.state} />}
          onPress={() =>
            navigation.navigate('ShipmentDetail', {shipmentId: shipment.id})
          }
        />
      )}
      emptyState={
        emptyState ?? (
          <EmptyState
            icon="magnify"
            title={t('shipmentSearch.emptyTitle')}
            message={t('shipmentSearch.emptyMessage')}
          />
        )
      }
    />
  );
}
