import {ShipmentListScreen} from '@/features/shipment-list/ui/ShipmentListScreen';
import type {ScreenGroup} from '../navigators';

export const shipmentScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Shipments',
      icon: 'package-variant-closed',
      permission: 'runOperations',
      Screen: ShipmentListScreen,
    },
  ],
};
