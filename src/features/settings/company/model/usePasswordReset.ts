import {userEndpoints, type User} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

export function usePasswordReset(
  {id}: User,
  onReset: () => void,
): ApiForm<{password: string}> {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useApiForm({
    schema: userEndpoints.resetPassword.body,
    defaultValues: {password: ''},
    endpoint: userEndpoints.resetPassword,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      onReset();
      form.reset();
      showToast(t('password.changed'));
    },
  });
  return form;
}
