import {userEndpoints, type User} from '@tramo/domain';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useToast} from '@/shared/services/storeHooks';

interface PasswordReset {
  sheet: Disclosure;
  control: Control<{password: string}, unknown, {password: string}>;
  isSaving: boolean;
  submitForm: () => void;
}

export function usePasswordReset(user: User): PasswordReset {
  const {t} = useTranslation();
  const showToast = useToast();
  const sheet = useDisclosure();
  const form = useSchemaForm(userEndpoints.resetPassword.body, {password: ''});
  const reset = useApiMutation(userEndpoints.resetPassword, {
    onSuccess() {
      sheet.close();
      form.reset();
      showToast(t('password.changed'));
    },
  });

  return {
    sheet,
    control: form.control,
    isSaving: reset.isPending,
    submitForm: () =>
      void form.handleSubmit(body =>
        reset.mutate({params: {id: user.id}, body}),
      )(),
  };
}
