import {canResetPassword, MIN_PASSWORD_LENGTH, type User} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useSession} from '@/shared/services/SessionContext';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormPasswordField} from '@/shared/ui/FormPasswordField';
import {usePasswordReset} from '../model/usePasswordReset';

/** Absent for the signed-in user, who has Change password, and where the role does not allow a reset. */
export function ResetPasswordButton({user}: {user: User}): ReactElement | null {
  const {t} = useTranslation();
  const session = useSession();
  const sheet = useDisclosure();
  const {control, isSaving, submitForm} = usePasswordReset(user, sheet.close);
  if (user.id === session.user.id || !canResetPassword(session.user, user)) {
    return null;
  }

  return (
    <>
      <Button
        variant="soft"
        icon="lock-reset"
        label={t('password.reset')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('password.reset')}
        message={t('password.resetEffect', {name: user.name})}
        confirmButton={{
          label: t('common.save'),
          isBusy: isSaving,
          onPress: submitForm,
        }}>
        <FormPasswordField
          control={control}
          name="password"
          label={t('password.new')}
          hint={t('validation.too_short', {limit: MIN_PASSWORD_LENGTH})}
          autoComplete="off"
        />
      </ConfirmSheet>
    </>
  );
}
