import {
  authEndpoints,
  passwordChangeSchema,
  type PasswordChange,
} from '@tramo/domain';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useFormErrorHandler} from '@/shared/lib/useFormErrorHandler';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useFormExit} from '@/shared/navigation/useFormExit';
import {useServices} from '@/shared/services/AppServices';
import type {DiscardGuardProps} from '@/shared/ui/FormScreen';

type PasswordValues = PasswordChange & {repeatedPassword: string};

interface PasswordChangeForm extends DiscardGuardProps {
  control: Control<PasswordValues, unknown, PasswordValues>;
  submitForm: () => void;
}

export function usePasswordChange(): PasswordChangeForm {
  const {t} = useTranslation();
  const {sessionStore} = useServices();
  const exitForm = useFormExit();
  const form = useSchemaForm(
    passwordChangeSchema
      .extend({repeatedPassword: z.string()})
      .refine(values => values.repeatedPassword === values.newPassword, {
        path: ['repeatedPassword'],
        message: t('password.mismatch'),
      }),
    {currentPassword: '', newPassword: '', repeatedPassword: ''},
  );
  const change = useApiMutation(authEndpoints.changePassword, {
    onSuccess() {
      exitForm(t('password.changed'));
    },
    onError: useFormErrorHandler(form),
  });

  function changePassword({
    currentPassword,
    newPassword,
  }: PasswordValues): void {
    const refreshToken = sessionStore.getState().session?.refreshToken;
    change.mutate({body: {currentPassword, newPassword, refreshToken}});
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: change.isPending,
    submitForm: () => void form.handleSubmit(changePassword)(),
  };
}
