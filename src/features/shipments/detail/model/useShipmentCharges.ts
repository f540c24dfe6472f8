import {
  shipmentChargeEndpoints,
  type ShipmentCharge,
  type ShipmentDetail,
} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {usePermission} from '@/shared/services/storeHooks';

/** Sends no request for a shipment that never had a charge. */
export function useShipmentCharges({
  id,
  events,
}: ShipmentDetail): ShipmentCharge[] {
  const canEditBilling = usePermission('editBilling');
  const {data} = useApiQuery(
    shipmentChargeEndpoints.list,
    {params: {id}},
    {
      enabled:
        canEditBilling && events.some(({type}) => type === 'charge_added'),
    },
  );
  return data?.items ?? [];
}

export function useChargeDeletion(
  {id, shipmentId}: ShipmentCharge,
  onDeleted: () => void,
): {deleteCharge: () => void; isDeleting: boolean} {
  const {mutate, isPending} = useApiMutation(shipmentChargeEndpoints.delete, {
    onSuccess: onDeleted,
  });
  return {
    deleteCharge: () => mutate({params: {id: shipmentId, chargeId: id}}),
    isDeleting: isPending,
  };
}
