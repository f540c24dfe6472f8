import type {OpenUpload, RouteState, ShipmentState} from '@tramo/domain';
import {useAppNavigation} from '@/shared/navigation/screens';

interface DashboardLinks {
  openShipments: (state?: ShipmentState) => void;
  openShipment: (shipmentId: string) => void;
  openRoutes: (state?: RouteState) => void;
  openRoute: (routeId: string) => void;
  openReceivingSummary: () => void;
  openFleetMap: () => void;
  openReview: () => void;
  openImport: () => void;
  openUpload: (upload: OpenUpload) => void;
}

/** Each list opens with the scope that its number was counted in, so the two agree. */
export function useDashboardLinks(): DashboardLinks {
  const navigation = useAppNavigation();
  return {
    openShipments: state =>
      navigation.popTo('Main', {
        screen: 'Shipments',
        params: {filter: {state, scope: 'today'}},
      }),
    openShipment: shipmentId =>
      navigation.navigate('ShipmentDetail', {shipmentId}),
    openRoutes: state =>
      navigation.popTo('Main', {
        screen: 'Routes',
        params: {routeFilter: {state, scope: 'today'}},
      }),
    openRoute: routeId => navigation.navigate('RouteDetail', {routeId}),
    openReceivingSummary: () => navigation.navigate('ReceivingSummary'),
    openFleetMap: () => navigation.navigate('FleetMap'),
    openReview: () => navigation.popTo('Main', {screen: 'Review'}),
    openImport: () => navigation.popTo('Main', {screen: 'Import'}),
    openUpload: ({id, needsColumnCheck}) =>
      navigation.navigate(
        needsColumnCheck ? 'ImportColumns' : 'ImportValidation',
        {batchId: id},
      ),
  };
}
