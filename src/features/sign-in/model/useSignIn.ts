import {
  authEndpoints,
  credentialsSchema,
  type Credentials,
} from '@tramo/domain';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {translateError} from '@/shared/i18n/translateError';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useServices} from '@/shared/services/AppServices';
import {usePreference} from '@/shared/services/storeHooks';

interface SignIn {
  control: Control<Credentials, unknown, Credentials>;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
  switchLanguage: () => void;
}

export function useSignIn(): SignIn {
  const {t, i18n} = useTranslation();
  const {api, sessionStore} = useServices();
  const [, setLanguage] = usePreference('language');
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});

  async function signIn(credentials: Credentials): Promise<void> {
    try {
      await sessionStore
        .getState()
        .saveSession(
          await api.request(authEndpoints.login, {body: credentials}),
        );
    } catch (error) {
      form.setError('root', {message: translateError(t, error)});
    }
  }

  return {
    control: form.control,
    errorMessage: form.formState.errors.root?.message,
    isSubmitting: form.formState.isSubmitting,
    submitForm: () => void form.handleSubmit(signIn)(),
    switchLanguage: () => setLanguage(i18n.language === 'es' ? 'en' : 'es'),
  };
}
