import {MyRouteScreen} from '@/features/my-route/ui/MyRouteScreen';
import {StopProofScreen} from '@/features/stop-proof/ui/StopProofScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const driverScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'MyRoute',
      icon: 'truck-outline',
      permission: 'recordProof',
      Screen: MyRouteScreen,
    },
  ],
  // Swiping back is off, because it would compete with a signature stroke.
  stackScreens: (
    <Stack.Screen
      name="StopProof"
      component={StopProofScreen}
      options={{gestureEnabled: false}}
    />
  ),
};
