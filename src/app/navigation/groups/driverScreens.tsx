import {FinishedStopScreen} from '@/features/driver/finished-stop/ui/FinishedStopScreen';
import {MyRouteScreen} from '@/features/driver/my-route/ui/MyRouteScreen';
import {StopProofScreen} from '@/features/driver/stop-proof/ui/StopProofScreen';
import {UploadCountBadge} from '@/features/driver/uploads/ui/UploadCountBadge';
import {UploadsScreen} from '@/features/driver/uploads/ui/UploadsScreen';
import {SIGNATURE_SCREEN_OPTIONS, Stack, type ScreenGroup} from '../navigators';

export const driverScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'MyRoute',
      icon: 'truck-outline',
      permission: 'recordProof',
      Screen: MyRouteScreen,
    },
    {
      name: 'Uploads',
      icon: 'cloud-upload-outline',
      permission: 'recordProof',
      Screen: UploadsScreen,
      Badge: UploadCountBadge,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen
        name="StopProof"
        component={StopProofScreen}
        options={SIGNATURE_SCREEN_OPTIONS}
      />
      <Stack.Screen name="FinishedStop" component={FinishedStopScreen} />
    </>
  ),
};
