import {DocumentScreen} from '@/features/document/ui/DocumentScreen';
import {ShipmentListScreen} from '@/features/shipment-list/ui/ShipmentListScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const shipmentScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Shipments',
      icon: 'package-variant-closed',
      permission: 'runOperations',
      Screen: ShipmentListScreen,
    },
  ],
  stackScreens: <Stack.Screen name="Document" component={DocumentScreen} />,
};
