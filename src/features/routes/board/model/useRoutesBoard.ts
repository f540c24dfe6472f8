import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {
  getDrivingDate,
  routeBoardEndpoints,
  type BoardZone,
  type RouteBoard,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {RouteFilter} from '@/shared/navigation/routeParams';
import type {DrawerParams, ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {useBoardSelection, type BoardSelection} from './useBoardSelection';

interface RoutesBoardModel {
  query: UseQueryResult<RouteBoard>;
  type: ShipmentType;
  selection: BoardSelection;
  /** The date of the route to create. The board counts the shipments that are due by it. */
  date: string;
  setDate: (date: string) => void;
  /** Set while the list of routes replaces the zones. */
  routeFilter: RouteFilter | undefined;
  getZones: (type: ShipmentType) => BoardZone[];
  showRoutes: (filter: RouteFilter) => void;
  showZones: (type: ShipmentType) => void;
}

export function useRoutesBoard(): RoutesBoardModel {
  const navigation = useNavigation<NavigationProp<DrawerParams, 'Routes'>>();
  const {params} = useRoute<ScreenProps<'Routes'>['route']>();
  const [type, setType] = useState<ShipmentType>('delivery');
  const {today} = useCompany();
  const [pickedDate, setDate] = useState<string | null>(null);
  const date = pickedDate ?? today;
  const dueDate = getDrivingDate({date}, today);
  const query = useApiQuery(
    routeBoardEndpoints.get,
    {query: {date: dueDate}},
    {placeholderData: keepPreviousData},
  );
  // A route is created for one type, so each tab has its own selection.
  const selections = {
    delivery: useBoardSelection('delivery', dueDate),
    pickup: useBoardSelection('pickup', dueDate),
  };
  // The date shows only beside a selection, so it is reset with the selection.
  if (pickedDate !== null && selections[type].shipments.length === 0) {
    setDate(null);
  }

  return {
    query,
    type,
    selection: selections[type],
    date,
    setDate,
    routeFilter: params?.routeFilter,
    getZones: zoneType =>
      query.data?.zones.filter(zone => zone.type === zoneType) ?? [],
    showRoutes: routeFilter => navigation.setParams({routeFilter}),
    showZones(nextType) {
      setType(nextType);
      navigation.setParams({routeFilter: undefined});
    },
  };
}
