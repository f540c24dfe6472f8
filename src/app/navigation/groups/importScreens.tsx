import {ImportColumnListScreen} from '@/features/imports/columns/ui/ImportColumnListScreen';
import {ImportColumnsScreen} from '@/features/imports/columns/ui/ImportColumnsScreen';
import {ImportExcludedRowsScreen} from '@/features/imports/excluded-rows/ui/ImportExcludedRowsScreen';
import {ImportValidationScreen} from '@/features/imports/validation/ui/ImportValidationScreen';
import {ImportRowScreen} from '@/features/imports/validation/ui/ImportRowScreen';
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
      <Stack.Screen
        name="ImportValidation"
        component={ImportValidationScreen}
      />
      <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
      <Stack.Screen
        name="ImportColumnList"
        component={ImportColumnListScreen}
      />
      <Stack.Screen
        name="ImportExcludedRows"
        component={ImportExcludedRowsScreen}
      />
      <Stack.Screen name="ImportRow" component={ImportRowScreen} />
    </>
  ),
};
