import {LoadAuditScreen} from '@/features/load-audit/ui/LoadAuditScreen';
import {ReceivingScreen} from '@/features/receiving/ui/ReceivingScreen';
import {ReceivingSummaryScreen} from '@/features/receiving-summary/ui/ReceivingSummaryScreen';
import {UnmanifestedPackageScreen} from '@/features/receiving-unmanifested/ui/UnmanifestedPackageScreen';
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
