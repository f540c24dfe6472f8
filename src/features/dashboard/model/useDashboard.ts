import type {UseQueryResult} from '@tanstack/react-query';
import {
  dashboardEndpoints,
  type Dashboard,
  type ShipmentState,
} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';

interface DashboardModel {
  query: UseQueryResult<Dashboard>;
  openShipments: (state: ShipmentState) => void;
  openRoute: (routeId: string) => void;
  openImport: () => void;
}

export function useDashboard(): DashboardModel {
  const navigation = useAppNavigation();
  return {
    query: useApiQuery(dashboardEndpoints.get, {}),
    openShipments: state =>
      navigation.popTo('Main', {
        screen: 'Shipments',
        params: {filter: {state, scope: 'today'}},
      }),
    openRoute: routeId => navigation.navigate('RouteDetail', {routeId}),
    openImport: () => navigation.popTo('Main', {screen: 'Import'}),
  };
}
