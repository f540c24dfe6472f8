import type {UseQueryResult} from '@tanstack/react-query';
import {shipmentEndpoints, type Page, type Shipment} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

export const RETURNS_FILTER = {state: 'returned'} as const;
const MAX_LISTED_RETURN_COUNT = 10;

export function useReturnedShipments(
  enabled: boolean,
): UseQueryResult<Page<Shipment>> {
  return useApiQuery(
    shipmentEndpoints.list,
    {query: {...RETURNS_FILTER, limit: MAX_LISTED_RETURN_COUNT}},
    {enabled},
  );
}
