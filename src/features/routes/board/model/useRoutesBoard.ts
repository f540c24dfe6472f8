import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {
  routeBoardEndpoints,
  type BoardZone,
  type RouteBoard,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {RouteFilter} from '@/shared/navigation/routeParams';
import type {DrawerParams, ScreenProps} from '@/shared/navigation/screens';
import {useBoardSelection, type BoardSelection} from './useBoardSelection';

interface RoutesBoardModel {
  query: UseQueryResult<RouteBoard>;
  type: ShipmentType;
  selection: BoardSelection;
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
  const query = useApiQuery(routeBoardEndpoints.get, {query: {}});
  // A route holds one type, so each tab has its own selection.
  const selections = {
    delivery: useBoardSelection(),
    pickup: useBoardSelection(),
  };

  return {
    query,
    type,
    selection: selections[type],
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
