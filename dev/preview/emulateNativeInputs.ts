import {TextInput} from 'react-native';
import {en} from '@/shared/i18n/locales/en';
import {es} from '@/shared/i18n/locales/es';

const SCAN_INPUT_LABELS: unknown[] = [en.scan.placeholder, es.scan.placeholder];

/** react-native-web ignores `submitBehavior`, and blurs an input on Enter. */
function keepScanInputFocused({key, target}: KeyboardEvent): void {
  if (
    key === 'Enter' &&
    target instanceof HTMLInputElement &&
    SCAN_INPUT_LABELS.includes(target.ariaLabel)
  ) {
    target.addEventListener(
      'blur',
      () => queueMicrotask(() => target.focus()),
      {once: true},
    );
  }
}

/** Gives the browser's text inputs the parts of a phone's that the app relies on. */
export function emulateNativeInputs(): void {
  document.addEventListener('keydown', keepScanInputFocused, {capture: true});

  // Scan fields and a sheet's text input call these functions, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () =>
      document.querySelector('input:focus, select:focus, textarea:focus'),
  });
  for (const {prototype} of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef(this: HTMLElement) {
        return this;
      },
    });
  }
}
