import {
  getBoardZoneQuery,
  getPartSizes,
  routeBoardEndpoints,
  type BoardZone,
  type PartShipment,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

export interface BoardSelection {
  shipments: PartShipment[];
  isShipmentSelected: (shipment: PartShipment) => boolean;
  isZoneSelected: (zone: BoardZone) => boolean;
  toggleShipment: (shipment: PartShipment) => void;
  /** Selects the zone's due shipments, or one compact part of a zone that exceeds a route. */
  toggleZone: (zone: BoardZone) => void;
  clearSelection: () => void;
}

function omitZone(
  shipments: PartShipment[],
  {zoneId}: BoardZone,
): PartShipment[] {
  return shipments.filter(shipment => shipment.zoneId !== zoneId);
}

export function useBoardSelection(): BoardSelection {
  const {t} = useTranslation();
  const {api} = useServices();
  const showToast = useToast();
  const [shipments, setShipments] = useState<PartShipment[]>([]);

  const zoneSelection = useAction(async (zone: BoardZone) => {
    const {parts} = await api.request(routeBoardEndpoints.splitZone, {
      query: getBoardZoneQuery(zone),
    });
    const [firstPart = []] = parts;
    setShipments(current => [...omitZone(current, zone), ...firstPart]);
    if (parts.length > 1) {
      showToast(t('routesBoard.partSelected', {count: firstPart.length}));
    }
  });

  function isShipmentSelected({id}: PartShipment): boolean {
    return shipments.some(shipment => shipment.id === id);
  }

  function isZoneSelected({zoneId, shipmentCount}: BoardZone): boolean {
    const [partSize = Infinity] = getPartSizes(shipmentCount);
    const isLoading =
      zoneSelection.isPending && zoneSelection.variables.zoneId === zoneId;
    return (
      isLoading ||
      shipments.filter(shipment => shipment.zoneId === zoneId).length >=
        partSize
    );
  }

  return {
    shipments,
    isShipmentSelected,
    isZoneSelected,
    toggleShipment: shipment =>
      setShipments(
        isShipmentSelected(shipment)
          ? shipments.filter(({id}) => id !== shipment.id)
          : [...shipments, shipment],
      ),
    toggleZone: zone =>
      isZoneSelected(zone)
        ? setShipments(omitZone(shipments, zone))
        : zoneSelection.mutate(zone),
    clearSelection: () => setShipments([]),
  };
}
