import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {
  shipmentEndpoints,
  type Shipment,
  type ShipmentFilter,
} from '@tramo/domain';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {DrawerParams, ScreenProps} from '@/shared/navigation/screens';

interface ShipmentList {
  query: UseInfiniteQueryResult<Shipment[]>;
  filter: ShipmentFilter;
  setFilter: (filter: ShipmentFilter) => void;
}

/** The filter lives in the screen's params, so that another screen can open the list filtered. */
export function useShipmentList(): ShipmentList {
  const navigation = useNavigation<NavigationProp<DrawerParams, 'Shipments'>>();
  const filter =
    useRoute<ScreenProps<'Shipments'>['route']>().params?.filter ?? {};
  return {
    query: usePagedQuery(shipmentEndpoints.list, {query: filter}),
    filter,
    setFilter: nextFilter => navigation.setParams({filter: nextFilter}),
  };
}
