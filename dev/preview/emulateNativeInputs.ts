import type {ForwardRefRenderFunction} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

/** react-native-web knows only the older `blurOnSubmit`. Its blur after Enter would lose the keystrokes of the next scan. */
function supportSubmitBehavior(): void {
  const webInput = TextInput as unknown as {
    render: ForwardRefRenderFunction<TextInput, TextInputProps>;
  };
  const {render} = webInput;
  webInput.render = (props, ref) =>
    render(
      props.submitBehavior === 'submit'
        ? {...props, blurOnSubmit: false}
        : props,
      ref,
    );
}

/** Gives the browser's text inputs the parts of a phone's that the app relies on. */
export function emulateNativeInputs(): void {
  supportSubmitBehavior();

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
