import {ImportColumnsScreen} from '@/features/imports/columns/ui/ImportColumnsScreen';
import {ImportReviewScreen} from '@/features/imports/preview/ui/ImportReviewScreen';
import {ImportRowScreen} from '@/features/imports/preview/ui/ImportRowScreen';
import {ImportScreen} from '@/features/imports/upload/ui/ImportScreen';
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
