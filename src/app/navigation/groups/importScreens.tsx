import {ImportColumnsScreen} from '@/features/import-columns/ui/ImportColumnsScreen';
import {ImportReviewScreen} from '@/features/import-review/ui/ImportReviewScreen';
import {ImportRowScreen} from '@/features/import-review/ui/ImportRowScreen';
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
    <>
      <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
      <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
      <Stack.Screen name="ImportRow" component={ImportRowScreen} />
    </>
  ),
};
