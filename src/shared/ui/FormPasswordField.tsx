import {useState, type ComponentProps, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from './formFields';
import {IconButton} from './IconButton';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
