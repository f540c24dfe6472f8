import {
  companyEndpoints,
  settingPreviewEndpoints,
  type CompanySettings,
} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSetupSteps} from '@/entities/company/model/useSetupSteps';
import {
  useApiForm,
  type ApiForm,
  type FormDefinition,
} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useServices} from '@/shared/services/AppServices';
import {
  useEffectConfirmation,
  type ConfirmedSubmission,
} from './useEffectConfirmation';

/** A form that changes the company settings named in its schema. */
export function useCompanyForm<
  Input extends FieldValues,
  Output extends Partial<CompanySettings>,
>(
  definition: FormDefinition<Input, Output>,
): ApiForm<Input, Output> & ConfirmedSubmission {
  const {t} = useTranslation();
  const {sessionStore} = useServices();
  const exitScreen = useScreenExit();
  const isDepotUnconfirmed = useSetupSteps()?.depot === false;

  const form = useApiForm({
    ...definition,
    endpoint: companyEndpoints.update,
    // Saving the depot completes its set-up step, even when the pin has not moved.
    buildRequest: ({homeDepot}, changes) => ({
      body: isDepotUnconfirmed ? {...changes, homeDepot} : changes,
    }),
    onSuccess(company) {
      exitScreen(t('common.saved'));
      void sessionStore.getState().updateSession({company});
    },
  });
  const submission = useEffectConfirmation(
    form,
    settingPreviewEndpoints.previewCompany,
    ({timeZone, maxAttempts}) => ({body: {timeZone, maxAttempts}}),
  );

  return {...form, ...submission};
}
