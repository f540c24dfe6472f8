import {companyEndpoints, type CompanySettings} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useServices} from '@/shared/services/AppServices';
import {
  useSettingsForm,
  type FormDefinition,
  type SettingsForm,
} from './useSettingsForm';

/** A form that changes the company settings named in its schema. */
export function useCompanyForm<
  Input extends FieldValues,
  Output extends Partial<CompanySettings>,
>(definition: FormDefinition<Input, Output>): SettingsForm<Input, Output> {
  const {sessionStore} = useServices();
  return useSettingsForm({
    ...definition,
    endpoint: companyEndpoints.update,
    buildRequest: body => ({body}),
    onSaved: company => void sessionStore.getState().updateSession({company}),
  });
}
