import {parseDecimal} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {TextField, type TextFieldProps} from './TextField';

export type NumberFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
>;

interface NumberValueProps {
  /** Null for an empty field, NaN for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
}

function parseFieldText(text: string): number | null {
  return text.trim() === '' ? null : parseDecimal(text);
}

/** Accepts a decimal comma or point, and keeps the text as typed while it still means `value`. */
export function NumberField({
  value,
  onChange,
  ...fieldProps
}: NumberFieldProps & NumberValueProps): ReactElement {
  const [typedText, setTypedText] = useState('');

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseFieldText(text));
  }

  const text = Object.is(parseFieldText(typedText), value)
    ? typedText
    : String(value ?? '');
  return (
    <TextField
      inputMode="decimal"
      {...fieldProps}
      value={text}
      onChangeText={changeText}
    />
  );
}
