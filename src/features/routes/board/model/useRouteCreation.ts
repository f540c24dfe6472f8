import {
  routeEndpoints,
  type BoardZone,
  type Route,
  type RouteSummary,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {useOpenRoutes} from '@/entities/route/model/useOpenRoutes';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {BoardSelection} from './useBoardSelection';

interface RouteCreation {
  /** Until the user picks one, the default driver of the zone that was selected first. */
  driverId: string | null;
  setDriverId: (driverId: string) => void;
  createRoute: () => void;
  isCreating: boolean;
  openRoutes: RouteSummary[];
  addToRoute: (routeId: string) => void;
  isAdding: boolean;
}

export function useRouteCreation(
  type: ShipmentType,
  zones: BoardZone[],
  {shipments, clearSelection}: BoardSelection,
  date: string,
): RouteCreation {
  const navigation = useAppNavigation();
  const [pickedDriverId, setDriverId] = useState<string | null>(null);
  const openRoutes = useOpenRoutes();

  function openRoute(route: Route): void {
    clearSelection();
    if (navigation.isFocused()) {
      navigation.navigate('RouteDetail', {routeId: route.id});
    }
  }

  const creation = useApiMutation(routeEndpoints.create, {
    onSuccess: openRoute,
  });
  const addition = useApiMutation(routeEndpoints.addStops, {
    onSuccess: openRoute,
  });
  const shipmentIds = shipments.map(shipment => shipment.id);
  const firstZone = zones.find(zone => zone.zoneId === shipments[0]?.zoneId);
  const driverId = pickedDriverId ?? firstZone?.defaultDriverId ?? null;

  function createRoute(): void {
    if (driverId) {
      creation.mutate({body: {driverId, date, type, shipmentIds}});
    }
  }

  return {
    driverId,
    setDriverId,
    createRoute,
    isCreating: creation.isPending,
    openRoutes,
    addToRoute: id => addition.mutate({params: {id}, body: {shipmentIds}}),
    isAdding: addition.isPending,
  };
}
