import {INVENTORY_STATUSES, type InventoryStatus} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from '@/shared/ui/Chip';
import {FilterBar} from '@/shared/ui/FilterBar';
import type {InventoryModel} from '../model/useInventory';

/** Offers the statuses that have a shipment, each with its count. */
export function InventoryFilterBar({
  inventory: {summary, filter, setFilter},
}: {
  inventory: InventoryModel;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  function countShipments(status: InventoryStatus): number {
    return (
      summary?.statuses.find(total => total.status === status)?.shipmentCount ??
      0
    );
  }

  return (
    <FilterBar>
      <Chip
        label={t('common.all')}
        isSelected={filter.status === undefined}
        onPress={() => setFilter({...filter, status: undefined})}
      />
      {INVENTORY_STATUSES.filter(
        status => status === filter.status || countShipments(status) > 0,
      ).map(status => (
        <Chip
          key={status}
          label={`${t(`inventoryStatus.${status}`)} ${formatNumber(countShipments(status))}`}
          isSelected={status === filter.status}
          onPress={() => setFilter({...filter, status})}
        />
      ))}
    </FilterBar>
  );
}
