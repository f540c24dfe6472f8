import {companySettingsSchema} from '@tramo/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLimitsFormatter} from '@/entities/party/model/useLimitsFormatter';
import {ShiftFields} from '@/entities/party/ui/DriverLimitFields';
import {describeTravelModel} from '@/entities/route/model/describeTravelModel';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import {AppText} from '@/shared/ui/AppText';
import {FormCard} from '@/shared/ui/FormCard';
import {FormNumberField} from '@/shared/ui/formFields';
import {useCompanyForm} from '../model/useCompanyForm';
import {ReadOnlyField} from './ReadOnlyField';
import {SettingsFormScreen} from './SettingsFormScreen';

const workingHoursSchema = companySettingsSchema.pick({
  shiftStart: true,
  shiftEnd: true,
  minutesPerStop: true,
});

export function WorkingHoursFormScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const formatLimits = useLimitsFormatter();
  const company = useCompany();
  const form = useCompanyForm({
    schema: workingHoursSchema,
    defaultValues: company,
  });

  return (
    <SettingsFormScreen
      title={t('workingHours.title')}
      form={form}
      readOnlyContent={
        <>
          <ReadOnlyField
            label={t('workingHours.title')}
            value={formatLimits(company)}
          />
          <ReadOnlyField
            label={t('workingHours.minutesPerStop')}
            value={formatNumber(company.minutesPerStop)}
          />
        </>
      }>
      <FormCard>
        <AppText color="muted">{t('workingHours.purpose')}</AppText>
        <FormProvider {...form}>
          <ShiftFields />
        </FormProvider>
      </FormCard>
      <FormCard>
        <FormNumberField
          control={form.control}
          name="minutesPerStop"
          label={t('workingHours.minutesPerStop')}
          hint={t('workingHours.minutesHint')}
          icon="timer-outline"
        />
        {company.fittedTravelModel && (
          <AppText size="small">{describeTravelModel(t, company)}</AppText>
        )}
      </FormCard>
    </SettingsFormScreen>
  );
}
