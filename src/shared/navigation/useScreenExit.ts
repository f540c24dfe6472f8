import {useToast} from '../services/storeHooks';
import {useAppNavigation} from './screens';

/**
 * Returns a function that leaves the screen after a command, with `confirmation` in a toast.
 * It checks the focus, because `goBack()` on a screen that the user has left closes the one below.
 */
export function useScreenExit(): (confirmation?: string) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();

  return confirmation => {
    if (confirmation) {
      showToast(confirmation);
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
