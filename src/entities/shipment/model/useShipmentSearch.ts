import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  shipmentEndpoints,
  type Shipment,
  type ShipmentFilter,
} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';

export function useShipmentSearch(
  filter: ShipmentFilter,
): UseInfiniteQueryResult<Shipment[]> {
  return usePagedQuery(shipmentEndpoints.list, {
    query: {...filter, search: useDebouncedValue(filter.search)},
  });
}
