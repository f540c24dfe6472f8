import {MIN_PASSWORD_LENGTH} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {FormCard} from '@/shared/ui/FormCard';
import {FormPasswordField} from '@/shared/ui/FormPasswordField';
import {FormScreen} from '@/shared/ui/FormScreen';
import {usePasswordChange} from '../model/usePasswordChange';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const form = usePasswordChange();
  const {control, submitForm} = form;

  return (
    <FormScreen title={t('password.change')} form={form}>
      <FormCard>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          autoComplete="current-password"
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t('password.new')}
          hint={t('validation.too_short', {limit: MIN_PASSWORD_LENGTH})}
          autoComplete="new-password"
        />
        <FormPasswordField
          control={control}
          name="repeatedPassword"
          label={t('password.repeat')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <AppText size="small" color="muted">
        {t('password.changeEffect')}
      </AppText>
    </FormScreen>
  );
}
