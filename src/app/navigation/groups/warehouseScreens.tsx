import {LoadAuditScreen} from '@/features/warehouse/load-audit/ui/LoadAuditScreen';
import {ReceivingSummaryScreen} from '@/features/warehouse/receiving-summary/ui/ReceivingSummaryScreen';
import {ReceivingScreen} from '@/features/warehouse/receiving/ui/ReceivingScreen';
import {UnmanifestedPackageScreen} from '@/features/warehouse/unmanifested-package/ui/UnmanifestedPackageScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const warehouseScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Receiving',
      icon: 'barcode-scan',
      permission: 'runOperations',
      Screen: ReceivingScreen,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen name="LoadAudit" component={LoadAuditScreen} />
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
