import {
  authEndpoints,
  passwordChangeSchema,
  type PasswordChange,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {createUserMessage} from '@/shared/lib/useSchemaForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';

type PasswordValues = PasswordChange & {repeatedPassword: string};

export function usePasswordChange(): ApiForm<PasswordValues> {
  const {t} = useTranslation();
  const {sessionStore} = useServices();
  const exitScreen = useScreenExit();

  return useApiForm({
    schema: passwordChangeSchema
      .extend({repeatedPassword: z.string()})
      .refine(values => values.repeatedPassword === values.newPassword, {
        path: ['repeatedPassword'],
        ...createUserMessage(t('password.mismatch')),
      }),
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
    endpoint: authEndpoints.changePassword,
    buildRequest({currentPassword, newPassword}) {
      const refreshToken = sessionStore.getState().session?.refreshToken;
      return {body: {currentPassword, newPassword, refreshToken}};
    },
    onSuccess: () => exitScreen(t('password.changed')),
  });
}
