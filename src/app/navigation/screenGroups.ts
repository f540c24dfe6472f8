import {dashboardScreens} from './groups/dashboardScreens';
import {driverScreens} from './groups/driverScreens';
import {importScreens} from './groups/importScreens';
import {reviewScreens} from './groups/reviewScreens';
import {routeScreens} from './groups/routeScreens';
import {settingsScreens} from './groups/settingsScreens';
import {settlementScreens} from './groups/settlementScreens';
import {shipmentScreens} from './groups/shipmentScreens';
import {warehouseScreens} from './groups/warehouseScreens';

/** In menu order. A user starts on the first menu item that their role allows. */
export const SCREEN_GROUPS = [
  dashboardScreens,
  driverScreens,
  shipmentScreens,
  importScreens,
  warehouseScreens,
  routeScreens,
  reviewScreens,
  settlementScreens,
  settingsScreens,
];
