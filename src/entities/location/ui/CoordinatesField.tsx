import {parseCoordinates, type LatLng} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '@/shared/ui/Field';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';
import {formatCoordinates} from '../model/formatCoordinates';

export interface CoordinatesFieldProps extends Partial<FieldProps> {
  value: LatLng | null;
  /** Receives null while the text is empty or holds no coordinates. */
  onChange: (point: LatLng | null) => void;
}

export function CoordinatesField({
  value,
  onChange,
  error,
  ...fieldProps
}: CoordinatesFieldProps): ReactElement {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  // The text stays as typed until `value` changes by other means, such as a drag of the pin.
  const isTypedTextCurrent =
    formatCoordinates(parseCoordinates(typedText)) === formatCoordinates(value);
  const text = isTypedTextCurrent ? typedText : formatCoordinates(value);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseCoordinates(nextText));
  }

  return (
    <TextField
      label={t('pointEditor.coordinates')}
      hint={t('pointEditor.hint')}
      {...fieldProps}
      error={text && !value ? t('pointEditor.invalid') : error}
      icon="crosshairs-gps"
      value={text}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      trailing={
        text ? (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => changeText('')}
          />
        ) : null
      }
    />
  );
}
