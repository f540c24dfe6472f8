import {
  routeEndpoints,
  type BoardZone,
  type Route,
  type RouteSummary,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useListQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {BoardSelection} from './useBoardSelection';

interface RouteCreation {
  /** Until the user picks one, the default driver of the zone that was selected first. */
  driverId: string | null;
  setDriverId: (driverId: string) => void;
  date: string;
  setDate: (date: string) => void;
  createRoute: () => void;
  isCreating: boolean;
  undispatchedRoutes: RouteSummary[];
  addToRoute: (routeId: string) => void;
  isAdding: boolean;
}

export function useRouteCreation(
  type: ShipmentType,
  zones: BoardZone[],
  {shipments, clearSelection}: BoardSelection,
): RouteCreation {
  const navigation = useAppNavigation();
  const [pickedDriverId, setDriverId] = useState<string | null>(null);
  const {today} = useCompany();
  const [pickedDate, setDate] = useState<string | null>(null);
  const {data: draftRoutes = []} = useListQuery(routeEndpoints.list, {
    query: {state: 'draft'},
  });
  const {data: loadingRoutes = []} = useListQuery(routeEndpoints.list, {
    query: {state: 'loading'},
  });

  function openRoute(route: Route): void {
    clearSelection();
    navigation.navigate('RouteDetail', {routeId: route.id});
  }

  const creation = useApiMutation(routeEndpoints.create, {
    onSuccess: openRoute,
  });
  const addition = useApiMutation(routeEndpoints.addStops, {
    onSuccess: openRoute,
  });
  const shipmentIds = shipments.map(shipment => shipment.id);
  const firstZone = zones.find(zone => zone.zoneId === shipments[0]?.zoneId);
  const date = pickedDate ?? today;
  const driverId = pickedDriverId ?? firstZone?.defaultDriverId ?? null;

  function createRoute(): void {
    if (driverId) {
      creation.mutate({body: {driverId, date, type, shipmentIds}});
    }
  }

  return {
    driverId,
    setDriverId,
    date,
    setDate,
    createRoute,
    isCreating: creation.isPending,
    undispatchedRoutes: [...draftRoutes, ...loadingRoutes].filter(
      route => route.type === type,
    ),
    addToRoute: id => addition.mutate({params: {id}, body: {shipmentIds}}),
    isAdding: addition.isPending,
  };
}
