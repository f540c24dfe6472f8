import {
  handoverEndpoints,
  type Handover,
  type ShipmentDetail,
} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** Returns the newest handover first. It sends no request for a shipment that has none. */
export function useShipmentHandovers({id, events}: ShipmentDetail): Handover[] {
  const query = useApiQuery(
    handoverEndpoints.listOfShipment,
    {params: {id}},
    {enabled: events.some(event => event.type === 'handed_over')},
  );
  return query.data?.items ?? [];
}
