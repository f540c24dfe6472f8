import type {UseQueryResult} from '@tanstack/react-query';
import {shipmentEndpoints, type ShipmentDetail} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

export function useShipment(
  shipmentId: string,
): UseQueryResult<ShipmentDetail> {
  return useApiQuery(shipmentEndpoints.get, {params: {id: shipmentId}});
}
