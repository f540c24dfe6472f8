import {
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  shipmentEndpoints,
  type Shipment,
  type ShipmentCount,
  type ShipmentFilter,
} from '@tramo/domain';
import {useApiQuery, usePagedQuery} from '@/shared/api/queryHooks';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';

export function useShipmentSearch(
  filter: ShipmentFilter,
): UseInfiniteQueryResult<Shipment[]> {
  return usePagedQuery(shipmentEndpoints.list, {
    query: {...filter, search: useDebouncedValue(filter.search)},
  });
}

export function useShipmentCount(
  filter: ShipmentFilter,
): ShipmentCount | undefined {
  return useApiQuery(
    shipmentEndpoints.count,
    {query: {...filter, search: useDebouncedValue(filter.search)}},
    {placeholderData: keepPreviousData},
  ).data;
}
