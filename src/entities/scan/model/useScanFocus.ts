import {useEffect, useState, type RefObject} from 'react';
import {TextInput} from 'react-native';

const FOCUS_CHECK_INTERVAL_MS = 200;

interface ScanFocus {
  isKeyboardOn: boolean;
  setIsKeyboardOn: (isKeyboardOn: boolean) => void;
}

/** Keeps the focus in a scan input while `isActive`, unless another input has it. */
export function useScanFocus(
  inputRef: RefObject<TextInput | null>,
  isActive: boolean,
): ScanFocus {
  const [isKeyboardOn, setIsKeyboardOn] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    // focus() does nothing while React Native still records the input as focused.
    inputRef.current?.blur();
    inputRef.current?.focus();

    function restoreFocus(): void {
      if (TextInput.State.currentlyFocusedInput()) {
        return;
      }
      if (isKeyboardOn) {
        // The user dismissed the keyboard. This effect runs again, and focuses without it.
        setIsKeyboardOn(false);
      } else {
        inputRef.current?.focus();
      }
    }

    // React Native has no event for another input's loss of the focus.
    const timer = setInterval(restoreFocus, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [inputRef, isActive, isKeyboardOn]);

  return {isKeyboardOn, setIsKeyboardOn};
}
