import {useLayoutEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';
import {createWedgeReader} from '../model/createWedgeReader';
import {useScanFocus} from '../model/useScanFocus';

interface ScanInputProps {
  placeholder?: string;
  /** The input keeps the focus while this is true. */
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
  const [submissionCount, setSubmissionCount] = useState(0);
  const {isKeyboardOn, setIsKeyboardOn} = useScanFocus(inputRef, isActive);

  // clear() carries the event count of the last render, so the native input drops one that precedes this render.
  useLayoutEffect(() => {
    wedgeReader.requestClear(() => inputRef.current?.clear());
  }, [wedgeReader, submissionCount]);

  // The input is uncontrolled, because React state lags behind a scanner's keystrokes.
  function submitText(text: string): void {
    setSubmissionCount(count => count + 1);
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
