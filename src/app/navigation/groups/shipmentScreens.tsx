import {ShipmentDetailScreen} from '@/features/shipments/detail/ui/ShipmentDetailScreen';
import {EraseRecipientScreen} from '@/features/shipments/erase-recipient/ui/EraseRecipientScreen';
import {EditShipmentScreen} from '@/features/shipments/form/ui/EditShipmentScreen';
import {NewShipmentScreen} from '@/features/shipments/form/ui/NewShipmentScreen';
import {ShipmentListScreen} from '@/features/shipments/list/ui/ShipmentListScreen';
import {DocumentScreen} from '@/features/system/document/ui/DocumentScreen';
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
      <Stack.Screen name="EraseRecipient" component={EraseRecipientScreen} />
    </>
  ),
};
