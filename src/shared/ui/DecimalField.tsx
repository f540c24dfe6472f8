import {listReadings, parseNumberText} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from './Chip';
import {Column, Row} from './layout';
import {TextField, type TextFieldProps} from './TextField';

export type DecimalInputProps = Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
>;

interface DecimalFieldProps<Value> extends DecimalInputProps {
  /** Null for an empty field. */
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Receives a decimal string, or `NaN` for text without exactly one reading. */
  parseValue: (decimal: string) => Value;
  /** Returns a decimal string. */
  formatValue?: (value: Value) => string;
}

/** The base of every field for a number. It asks about text such as `1,200`, and keeps the text as typed while it still means `value`. */
export function DecimalField<Value>({
  value,
  onChange,
  parseValue,
  formatValue = String,
  error,
  ...fieldProps
}: DecimalFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const {decimalSeparator} = useFormatters();
  const [typedText, setTypedText] = useState('');

  function parseText(text: string): Value | null {
    return text.trim() === ''
      ? null
      : parseValue(parseNumberText(text.trim()) ?? 'NaN');
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseText(text));
  }

  const isTyped = Object.is(parseText(typedText), value);
  const valueText = value === null ? '' : formatValue(value);
  const readings = isTyped ? listReadings(typedText.trim()) : [];
  return (
    <Column gap="xs">
      <TextField
        inputMode="decimal"
        {...fieldProps}
        value={isTyped ? typedText : valueText.replace('.', decimalSeparator)}
        onChangeText={changeText}
        error={readings.length > 0 ? t('validation.ambiguous_number') : error}
      />
      {readings.length > 0 && (
        <Row wrap gap="xs">
          {readings.map(reading => (
            <Chip
              key={reading}
              label={reading}
              onPress={() => changeText(reading)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
