import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';
import {createWedgeReader} from '../model/createWedgeReader';

interface ScanInputProps {
  placeholder?: string;
  /** The input takes the focus whenever this becomes true. */
  isActive: boolean;
  onScan: (code: string) => void;
}

/** A scanner's keystrokes need the focus but not the soft keyboard, which shows only on request. */
export function ScanInput({
  placeholder,
  isActive,
  onScan,
}: ScanInputProps): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [wedgeReader] = useState(createWedgeReader);
  const [isKeyboardOn, setIsKeyboardOn] = useState(false);

  useEffect(() => {
    if (isActive) {
      // focus() does nothing while React Native still records the input as focused.
      inputRef.current?.blur();
      inputRef.current?.focus();
    }
  }, [isActive, isKeyboardOn]);

  // The input is uncontrolled, because React state lags behind a scanner's keystrokes.
  function submitText(text: string): void {
    inputRef.current?.clear();
    const code = wedgeReader.readCode(text);
    if (code) {
      onScan(code);
    }
  }

  return (
    <TextField
      ref={inputRef}
      label={t('scan.placeholder')}
      hideLabel
      placeholder={placeholder ?? t('scan.placeholder')}
      icon="barcode-scan"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      showSoftInputOnFocus={isKeyboardOn}
      submitBehavior="submit"
      onPressIn={() => setIsKeyboardOn(true)}
      onChangeText={wedgeReader.observeText}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      trailing={
        <IconButton
          icon={isKeyboardOn ? 'keyboard-off-outline' : 'keyboard-outline'}
          label={t(isKeyboardOn ? 'scan.hideKeyboard' : 'scan.showKeyboard')}
          onPress={() => setIsKeyboardOn(!isKeyboardOn)}
        />
      }
    />
  );
}
