import {
  MAX_ERASURE_SHIPMENT_COUNT,
  retentionEndpoints,
  type Shipment,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useToast} from '@/shared/services/storeHooks';

export interface RecipientErasure {
  /** Persists when the search changes, since one person can appear under several spellings. */
  selectedShipments: Shipment[];
  isSelected: (shipment: Shipment) => boolean;
  selectShipments: (shipments: Shipment[]) => void;
  toggleShipment: (shipment: Shipment) => void;
  confirmSheet: Disclosure;
  eraseRecipient: () => void;
  isErasing: boolean;
}

export function useRecipientErasure(
  initialShipment?: Shipment,
): RecipientErasure {
  const {t} = useTranslation();
  const showToast = useToast();
  const exitScreen = useScreenExit();
  const confirmSheet = useDisclosure();
  const [selectedShipments, setSelectedShipments] = useState(
    initialShipment ? [initialShipment] : [],
  );
  const mutation = useApiMutation(retentionEndpoints.eraseRecipients, {
    onSuccess() {
      confirmSheet.close();
      exitScreen(t('erasure.done'));
    },
    onError(error) {
      confirmSheet.close();
      showToast(translateError(t, error), 'danger');
    },
  });
  const shipmentIds = selectedShipments.map(shipment => shipment.id);

  function isSelected({id}: Shipment): boolean {
    return shipmentIds.includes(id);
  }

  function selectShipments(shipments: Shipment[]): void {
    const selection = [
      ...selectedShipments,
      ...shipments.filter(shipment => !isSelected(shipment)),
    ];
    if (selection.length > MAX_ERASURE_SHIPMENT_COUNT) {
      showToast(
        t('erasure.limit', {limit: MAX_ERASURE_SHIPMENT_COUNT}),
        'danger',
      );
    }
    setSelectedShipments(selection.slice(0, MAX_ERASURE_SHIPMENT_COUNT));
  }

  return {
    selectedShipments,
    isSelected,
    selectShipments,
    toggleShipment: shipment =>
      isSelected(shipment)
        ? setSelectedShipments(
            selectedShipments.filter(({id}) => id !== shipment.id),
          )
        : selectShipments([shipment]),
    confirmSheet,
    eraseRecipient: () => mutation.mutate({body: {shipmentIds}}),
    isErasing: mutation.isPending,
  };
}
