import type {ShipmentCount, ShipmentFilter} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {useAppNavigation} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {useShipmentCount, useShipmentSearch} from '../model/useShipmentSearch';
import {ShipmentRow} from './ShipmentRow';

interface ShipmentListProps {
  filter: ShipmentFilter;
  /** Replaces the default, which suggests another search. */
  emptyState?: ReactElement;
}

function CountText({count, hasMore}: ShipmentCount): ReactElement {
  const {t} = useTranslation();
  return (
    <AppText size="small" weight="medium" color="muted">
      {hasMore
        ? t('shipmentFilters.countAbove', {limit: count})
        : t('counts.shipments', {count})}
    </AppText>
  );
}

export function ShipmentList({
  filter,
  emptyState,
}: ShipmentListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useShipmentSearch(filter);
  const total = useShipmentCount(filter);
  const formatRelativeDate = useRelativeDateFormatter();
  // A new key starts the list at the top.
  const listKey = useDebouncedValue(JSON.stringify(filter));

  return (
    <PagedList
      key={listKey}
      query={query}
      header={total && total.count > 0 && <CountText {...total} />}
      renderItem={shipment => (
        <ShipmentRow
          shipment={shipment}
          dateText={formatRelativeDate(shipment.serviceDate)}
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
