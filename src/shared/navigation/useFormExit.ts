import {useToast} from '@/shared/services/storeHooks';
import {useAppNavigation} from './screens';

/** Returns a function that confirms a form's success and leaves its screen, unless the user has already left. */
export function useFormExit(): (confirmation: string) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();

  return confirmation => {
    showToast(confirmation);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
