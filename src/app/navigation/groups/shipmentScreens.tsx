import {DocumentScreen} from '@/features/document/ui/DocumentScreen';
import {ShipmentDetailScreen} from '@/features/shipment-detail/ui/ShipmentDetailScreen';
import {EditShipmentScreen} from '@/features/shipment-form/ui/EditShipmentScreen';
import {NewShipmentScreen} from '@/features/shipment-form/ui/NewShipmentScreen';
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
  stackScreens: (
    <>
      <Stack.Screen name="ShipmentDetail" component={ShipmentDetailScreen} />
      <Stack.Screen name="NewShipment" component={NewShipmentScreen} />
      <Stack.Screen name="EditShipment" component={EditShipmentScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
    </>
  ),
};
