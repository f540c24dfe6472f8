import {HandoverScreen} from '@/features/warehouse/handover/ui/HandoverScreen';
import {InventoryCountScreen} from '@/features/warehouse/inventory-count/ui/InventoryCountScreen';
import {InventoryScreen} from '@/features/warehouse/inventory/ui/InventoryScreen';
import {LoadAuditScreen} from '@/features/warehouse/load-audit/ui/LoadAuditScreen';
import {NetworkPrinterScreen} from '@/features/warehouse/network-printer/ui/NetworkPrinterScreen';
import {ReceivingSummaryScreen} from '@/features/warehouse/receiving-summary/ui/ReceivingSummaryScreen';
import {ReceivingScreen} from '@/features/warehouse/receiving/ui/ReceivingScreen';
import {UnmanifestedPackageScreen} from '@/features/warehouse/unmanifested-package/ui/UnmanifestedPackageScreen';
import {SIGNATURE_SCREEN_OPTIONS, Stack, type ScreenGroup} from '../navigators';

export const warehouseScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Receiving',
      icon: 'barcode-scan',
      permission: 'runOperations',
      Screen: ReceivingScreen,
    },
    {
      name: 'Inventory',
      icon: 'warehouse',
      permission: 'runOperations',
      Screen: InventoryScreen,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen
        name="Handover"
        component={HandoverScreen}
        options={SIGNATURE_SCREEN_OPTIONS}
      />
      <Stack.Screen name="InventoryCount" component={InventoryCountScreen} />
      <Stack.Screen name="LoadAudit" component={LoadAuditScreen} />
      <Stack.Screen name="NetworkPrinter" component={NetworkPrinterScreen} />
      <Stack.Screen
        name="ReceivingSummary"
        component={ReceivingSummaryScreen}
      />
      <Stack.Screen
        name="UnmanifestedPackage"
        component={UnmanifestedPackageScreen}
      />
    </>
  ),
};
