import {
  getRestorationPermission,
  shipmentEndpoints,
  type ShipmentDetail,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {usePermission, useToast} from '@/shared/services/storeHooks';

interface Restoration {
  canRestore: boolean;
  restoreShipment: () => void;
  isRestoring: boolean;
}

export function useRestoration(shipment: ShipmentDetail): Restoration {
  const {t} = useTranslation();
  const showToast = useToast();
  const hasPermission = usePermission(getRestorationPermission(shipment));
  const mutation = useApiMutation(shipmentEndpoints.restore, {
    onSuccess: () => showToast(t('restoration.done')),
  });

  return {
    canRestore:
      shipment.state === 'canceled' &&
      !shipment.recipientErasedAt &&
      hasPermission,
    restoreShipment: () => mutation.mutate({params: {id: shipment.id}}),
    isRestoring: mutation.isPending,
  };
}
