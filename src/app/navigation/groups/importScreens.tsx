import {ImportReviewScreen} from '@/features/import-review/ui/ImportReviewScreen';
import {ImportScreen} from '@/features/import/ui/ImportScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const importScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Import',
      icon: 'file-upload-outline',
      permission: 'runOperations',
      Screen: ImportScreen,
    },
  ],
  stackScreens: (
    <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
  ),
};
