import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  ROUTABLE_STATES,
  routeEndpoints,
  type Shipment,
  type ShipmentType,
  type StopPosition,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShipmentSearch} from '@/entities/shipment/model/useShipmentSearch';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {toggleItem} from '@/shared/lib/toggleItem';
import type {RouteParams} from '@/shared/navigation/routeParams';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useToast} from '@/shared/services/storeHooks';

interface StopAddition {
  /** The shipments of `type` that wait for a route and match `search`, newest first. */
  query: UseInfiniteQueryResult<Shipment[]>;
  type: ShipmentType;
  setType: (type: ShipmentType) => void;
  search: string;
  setSearch: (search: string) => void;
  shipmentIds: string[];
  toggleShipment: (shipmentId: string) => void;
  position: StopPosition;
  setPosition: (position: StopPosition) => void;
  addStops: () => void;
  isAdding: boolean;
}

export function useStopAddition({
  route,
}: RouteParams['AddStops']): StopAddition {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const showToast = useToast();
  const [type, setType] = useState(
    route.state === 'dispatched' ? 'pickup' : route.type,
  );
  const [search, setSearch] = useState('');
  const [shipmentIds, setShipmentIds] = useState<string[]>([]);
  const [position, setPosition] = useState<StopPosition>('cheapest');
  const query = useShipmentSearch({type, state: ROUTABLE_STATES[type], search});

  const {mutate, isPending} = useApiMutation(routeEndpoints.addStops, {
    onSuccess: () =>
      exitScreen(t('addStops.done', {count: shipmentIds.length})),
    onError(error) {
      // Another user has routed it, so it is no longer listed for this one to deselect.
      if (hasErrorCode(error, 'shipment_not_routable')) {
        setShipmentIds(ids =>
          ids.filter(id => id !== error.details.shipmentId),
        );
      }
      showToast(translateError(t, error), 'danger');
    },
  });

  return {
    query,
    type,
    setType,
    search,
    setSearch,
    shipmentIds,
    toggleShipment: shipmentId =>
      setShipmentIds(ids => toggleItem(ids, shipmentId)),
    position,
    setPosition,
    addStops: () =>
      mutate({
        params: {id: route.id},
        body: route.state === 'draft' ? {shipmentIds} : {shipmentIds, position},
      }),
    isAdding: isPending,
  };
}
