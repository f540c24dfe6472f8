import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ReceivingResult, ShipmentFilter} from '@tramo/domain';
import type {DriverParams} from './driverParams';
import type {ImportParams} from './importParams';
import type {ReportParams} from './reportParams';
import type {ReviewParams} from './reviewParams';
import type {RouteFilter, RouteParams} from './routeParams';
import type {SettingsParams} from './settingsParams';
import type {SettlementParams} from './settlementParams';
import type {ShipmentParams} from './shipmentParams';
import type {WarehouseParams} from './warehouseParams';

export type DrawerParams = {
  Dashboard: undefined;
  Shipments: {filter: ShipmentFilter} | undefined;
  Import: undefined;
  /** `createdPackage` is the result that the form of an unmanifested package returns with. */
  Receiving: {createdPackage: ReceivingResult} | undefined;
  Inventory: undefined;
  /** With `routeFilter`, it opens on the list of routes. */
  Routes: {routeFilter?: RouteFilter} | undefined;
  Review: undefined;
  Cash: undefined;
  Settlements: undefined;
  Reports: undefined;
  MyRoute: undefined;
  Uploads: undefined;
  MyStatements: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Main: NavigatorScreenParams<DrawerParams> | undefined;
} & DriverParams &
  ImportParams &
  ReportParams &
  ReviewParams &
  RouteParams &
  SettingsParams &
  SettlementParams &
  ShipmentParams &
  WarehouseParams;

type ScreenParams = DrawerParams & StackParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

/** To open a drawer screen, call `popTo('Main', {screen})`. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
