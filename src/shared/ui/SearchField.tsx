import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Shown while the field is empty. */
  trailing?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChange,
  trailing,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value ? (
          <IconButton
            icon="close"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : (
          trailing
        )
      }
    />
  );
}
