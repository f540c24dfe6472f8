import {OfficeProofScreen} from '@/features/review/office-proof/ui/OfficeProofScreen';
import {ReviewCountBadge} from '@/features/review/queue/ui/ReviewCountBadge';
import {ReviewItemScreen} from '@/features/review/queue/ui/ReviewItemScreen';
import {ReviewScreen} from '@/features/review/queue/ui/ReviewScreen';
import {CreateDeliveryScreen} from '@/features/shipments/create-delivery/ui/CreateDeliveryScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const reviewScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Review',
      icon: 'flag-outline',
      permission: 'runOperations',
      Screen: ReviewScreen,
      Badge: ReviewCountBadge,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen name="ReviewItem" component={ReviewItemScreen} />
      <Stack.Screen name="OfficeProof" component={OfficeProofScreen} />
      <Stack.Screen name="CreateDelivery" component={CreateDeliveryScreen} />
    </>
  ),
};
