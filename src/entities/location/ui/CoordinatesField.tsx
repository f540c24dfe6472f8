import {parseCoordinates, type LatLng} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '@/shared/ui/Field';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';

export interface CoordinatesFieldProps extends Partial<FieldProps> {
  value: LatLng | null;
  /** Receives null while the text is empty or holds no coordinates. */
  onChange: (point: LatLng | null) => void;
}

function formatPoint(point: LatLng | null): string {
  return point ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` : '';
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
    formatPoint(parseCoordinates(typedText)) === formatPoint(value);
  const text = isTypedTextCurrent ? typedText : formatPoint(value);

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
