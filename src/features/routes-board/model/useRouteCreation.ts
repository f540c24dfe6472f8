import {routeEndpoints} from '@tramo/domain';
import {useState} from 'react';
import {useCompany} from '@/entities/company/model/useCompany';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {RoutesBoard} from './useRoutesBoard';

interface RouteCreation {
  driverId: string | null;
  setDriverId: (driverId: string) => void;
  date: string;
  setDate: (date: string) => void;
  createRoute: () => void;
  isCreating: boolean;
}

export function useRouteCreation({
  selectedShipments,
  clearSelection,
}: RoutesBoard): RouteCreation {
  const navigation = useAppNavigation();
  const [driverId, setDriverId] = useState<string | null>(null);
  const [date, setDate] = useState(useCompany().today);
  const mutation = useApiMutation(routeEndpoints.create, {
    onSuccess(route) {
      clearSelection();
      navigation.navigate('RouteDetail', {routeId: route.id});
    },
  });

  function createRoute(): void {
    if (driverId) {
      mutation.mutate({
        body: {
          driverId,
          date,
          shipmentIds: selectedShipments.map(shipment => shipment.id),
        },
      });
    }
  }

  return {
    driverId,
    setDriverId,
    date,
    setDate,
    createRoute,
    isCreating: mutation.isPending,
  };
}
