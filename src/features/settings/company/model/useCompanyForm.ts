import {companyEndpoints, type CompanySettings} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useApiForm,
  type ApiForm,
  type FormDefinition,
} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';

/** A form that changes the company settings named in its schema. */
export function useCompanyForm<
  Input extends FieldValues,
  Output extends Partial<CompanySettings>,
>(definition: FormDefinition<Input, Output>): ApiForm<Input, Output> {
  const {t} = useTranslation();
  const {sessionStore} = useServices();
  const exitScreen = useScreenExit();

  return useApiForm({
    ...definition,
    endpoint: companyEndpoints.update,
    buildRequest: body => ({body}),
    onSuccess(company) {
      exitScreen(t('common.saved'));
      void sessionStore.getState().updateSession({company});
    },
  });
}
