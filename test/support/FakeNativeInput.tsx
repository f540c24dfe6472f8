import {createElement, useImperativeHandle, useState} from 'react';

/** The native side of a text input. Its commands run later, when a test calls `runCommands`. */
export function createNativeInput() {
  const input = {
    text: '',
    eventCount: 0,
    isFocused: false,
    /** The event count that each waiting `clear()` carries. */
    pendingClears: [],
    /** Both platforms drop a clear whose event count is out of date. */
    runCommands() {
      if (input.pendingClears.splice(0).includes(input.eventCount)) {
        input.text = '';
      }
    },
    requestClear: eventCount => input.pendingClears.push(eventCount),
    focus: () => (input.isFocused = true),
    blur: () => (input.isFocused = false),
  };
  return input;
}

/** Like React Native's `TextInput`, it clears with the event count of its last render. */
export function FakeNativeInput({
  nativeInput,
  ref,
  onChangeText,
  onSubmitEditing,
}) {
  const [eventCount, setEventCount] = useState(0);
  useImperativeHandle(ref, () => ({
    clear: () => nativeInput.requestClear(eventCount),
    focus: nativeInput.focus,
    blur: nativeInput.blur,
  }));

  function onChange() {
    onChangeText(nativeInput.text);
    setEventCount(nativeInput.eventCount);
  }
  return createElement('NativeInput', {onChange, onSubmitEditing});
}
