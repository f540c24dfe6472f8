import {CreateDeliveryScreen} from '@/features/create-delivery/ui/CreateDeliveryScreen';
import {OfficeProofScreen} from '@/features/office-proof/ui/OfficeProofScreen';
import {ReviewCountBadge} from '@/features/review/ui/ReviewCountBadge';
import {ReviewItemScreen} from '@/features/review/ui/ReviewItemScreen';
import {ReviewScreen} from '@/features/review/ui/ReviewScreen';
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
