import {companySettingsSchema, DISTANCE_MODES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useCompany} from '@/shared/services/SessionContext';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormNumberField} from '@/shared/ui/formFields';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {useCompanyForm} from '../model/useCompanyForm';
import {ReadOnlyField} from './ReadOnlyField';
import {SettingsFormScreen} from './SettingsFormScreen';

const distanceRuleSchema = companySettingsSchema.pick({
  distanceMode: true,
  distanceLimitM: true,
});

function RuleExplanation({
  rule,
}: {
  rule: z.output<typeof distanceRuleSchema>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="brand"
      icon="cellphone-information"
      title={t('distanceRule.effectTitle')}
      message={t(`distanceRule.effects.${rule.distanceMode}`, {
        limit: rule.distanceLimitM,
      })}
    />
  );
}

export function DistanceRuleFormScreen(): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const form = useCompanyForm({
    schema: distanceRuleSchema,
    defaultValues: company,
  });
  const validRule = distanceRuleSchema.safeParse(
    useWatch({control: form.control}),
  ).data;

  return (
    <SettingsFormScreen
      title={t('distanceRule.title')}
      form={form}
      readOnlyContent={
        <>
          <ReadOnlyField
            label={t('distanceRule.mode')}
            value={t(`distanceRule.modes.${company.distanceMode}`)}
          />
          <ReadOnlyField
            label={t('distanceRule.limit')}
            value={String(company.distanceLimitM)}
          />
          <RuleExplanation rule={company} />
        </>
      }>
      <Section title={t('distanceRule.mode')}>
        <FormField control={form.control} name="distanceMode">
          {({value, onChange}) => (
            <OptionList
              value={value}
              onChange={onChange}
              options={DISTANCE_MODES.map(mode => ({
                value: mode,
                label: t(`distanceRule.modes.${mode}`),
              }))}
            />
          )}
        </FormField>
      </Section>
      <FormCard>
        <FormNumberField
          control={form.control}
          name="distanceLimitM"
          label={t('distanceRule.limit')}
          icon="map-marker-distance"
          inputMode="numeric"
        />
      </FormCard>
      {validRule && <RuleExplanation rule={validRule} />}
      <AppText size="small" color="muted">
        {t('distanceRule.note')}
      </AppText>
    </SettingsFormScreen>
  );
}
