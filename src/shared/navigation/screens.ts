import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ShipmentFilter} from '@tramo/domain';

export type DrawerParams = {
  Dashboard: undefined;
  Shipments: {filter: ShipmentFilter} | undefined;
  Import: undefined;
  Receiving: undefined;
  Routes: undefined;
  MyRoute: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Main: NavigatorScreenParams<DrawerParams> | undefined;
  ImportReview: {batchId: string};
  RouteDetail: {routeId: string};
  LoadAudit: {routeId: string};
  StopProof: {stopId: string};
};

type ScreenParams = DrawerParams & StackParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

/** To open a drawer screen, call `popTo('Main', {screen})`. */
export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
