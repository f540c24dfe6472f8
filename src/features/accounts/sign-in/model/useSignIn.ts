import {
  authEndpoints,
  credentialsSchema,
  type Credentials,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {hasErrorCode} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {useLocale} from '@/shared/i18n/useLocale';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useServices} from '@/shared/services/AppServices';
import {usePreference} from '@/shared/services/storeHooks';

interface SignIn {
  control: Control<Credentials, unknown, Credentials>;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  /** The proofs of every user of this phone that have not uploaded. */
  queuedProofCount: number;
  focusPassword: () => void;
  submitForm: () => void;
  switchLanguage: () => void;
}

function describeFailure(t: TFunction, failure: unknown): string {
  return hasErrorCode(failure, 'portal_account') &&
    failure.details.portalUrl === null
    ? t('signIn.portalWithoutAddress')
    : translateError(t, failure);
}

export function useSignIn(): SignIn {
  const {t} = useTranslation();
  const locale = useLocale();
  const {api, offline, sessionStore} = useServices();
  const queuedProofCount = useStore(
    offline.proofQueue.store,
    state => state.items.length,
  );
  const [failure, setFailure] = useState<unknown>(
    sessionStore.getState().signOutReason,
  );
  const [, setLanguage] = usePreference('language');
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});

  async function signIn(credentials: Credentials): Promise<void> {
    setFailure(null);
    try {
      await sessionStore
        .getState()
        .saveSession(
          await api.request(authEndpoints.login, {body: credentials}),
        );
    } catch (error) {
      setFailure(error);
    }
  }

  return {
    control: form.control,
    errorMessage: failure ? describeFailure(t, failure) : undefined,
    isSubmitting: form.formState.isSubmitting,
    queuedProofCount,
    focusPassword: () => form.setFocus('password'),
    submitForm: () => void form.handleSubmit(signIn)(),
    switchLanguage: () => setLanguage(locale === 'es' ? 'en' : 'es'),
  };
}
