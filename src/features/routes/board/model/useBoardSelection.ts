import {useIsFocused} from '@react-navigation/native';
import {useQueries} from '@tanstack/react-query';
import {
  getPartSizes,
  routeBoardEndpoints,
  type BoardZone,
  type PartShipment,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getQueryKey} from '@/shared/api/queryHooks';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';
import {listChosenShipments, type ZoneChoice} from './zoneChoice';

export interface BoardSelection {
  shipments: PartShipment[];
  isShipmentSelected: (shipment: PartShipment) => boolean;
  isZoneSelected: (zone: BoardZone) => boolean;
  toggleShipment: (shipment: PartShipment) => void;
  /** Selects the zone's due shipments, or one compact part of a zone that exceeds a route. */
  toggleZone: (zone: BoardZone) => void;
  clearSelection: () => void;
}

/** Keeps only what the user selected. The shipments follow from what is routable now and due by `dueDate`. */
export function useBoardSelection(
  type: ShipmentType,
  dueDate: string,
): BoardSelection {
  const {t} = useTranslation();
  const {api} = useServices();
  const showToast = useToast();
  const [choices, setChoices] = useState<ZoneChoice[]>([]);
  const queries = useQueries({
    queries: choices.map(({zoneId}) => {
      const endpoint = routeBoardEndpoints.listCandidates;
      const input = {query: {type, zoneId: zoneId ?? undefined}};
      return {
        queryKey: getQueryKey(endpoint, input),
        queryFn: () => api.request(endpoint, input),
      };
    }),
    subscribed: useIsFocused(),
  });
  const zones = choices.map((choice, index) => ({
    choice,
    isLoading: queries[index]?.isFetching ?? true,
    shipments: listChosenShipments(
      choice,
      queries[index]?.data?.items ?? [],
      dueDate,
    ),
  }));
  const shipments = zones.flatMap(zone => zone.shipments);

  // A zone that has emptied is deselected, or it would select the next shipment to arrive.
  const remainingZones = zones.filter(
    zone => zone.isLoading || zone.shipments.length > 0,
  );
  if (remainingZones.length < zones.length) {
    setChoices(remainingZones.map(zone => zone.choice));
  }

  function saveChoice(choice: ZoneChoice): void {
    const choicesByZoneId = new Map(
      [...choices, choice].map(item => [item.zoneId, item]),
    );
    setChoices([...choicesByZoneId.values()]);
  }

  function isShipmentSelected({id}: PartShipment): boolean {
    return shipments.some(shipment => shipment.id === id);
  }

  function isZoneSelected({zoneId, shipmentCount}: BoardZone): boolean {
    const [partSize = Infinity] = getPartSizes(shipmentCount);
    const zone = zones.find(({choice}) => choice.zoneId === zoneId);
    if (!zone) {
      return false;
    }
    const hasExclusions = Object.values(zone.choice.overrides).includes(false);
    return (
      (zone.choice.isWholeZone && !hasExclusions) ||
      zone.shipments.length >= partSize
    );
  }

  return {
    shipments,
    isShipmentSelected,
    isZoneSelected,
    toggleShipment(shipment) {
      const {id, zoneId} = shipment;
      const choice = choices.find(item => item.zoneId === zoneId);
      saveChoice({
        zoneId,
        isWholeZone: choice?.isWholeZone ?? false,
        overrides: {...choice?.overrides, [id]: !isShipmentSelected(shipment)},
      });
    },
    toggleZone(zone) {
      if (isZoneSelected(zone)) {
        setChoices(choices.filter(({zoneId}) => zoneId !== zone.zoneId));
        return;
      }
      saveChoice({zoneId: zone.zoneId, isWholeZone: true, overrides: {}});
      const [count, ...otherPartSizes] = getPartSizes(zone.shipmentCount);
      if (otherPartSizes.length > 0) {
        showToast(t('routesBoard.partSelected', {count}));
      }
    },
    clearSelection: () => setChoices([]),
  };
}
