import {
  companySettingsSchema,
  latLngSchema,
  LOCALES,
  UNIT_SYSTEMS,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getOptionLabel,
  useRegionalOptions,
} from '@/entities/company/model/useRegionalOptions';
import {useWeekdayOptions} from '@/entities/company/model/useWeekdayOptions';
import {formatCoordinates} from '@/entities/location/model/formatCoordinates';
import {PointEditor} from '@/entities/location/ui/PointEditor';
import {useCompany} from '@/shared/services/SessionContext';
import {FormCard} from '@/shared/ui/FormCard';
import {
  FormField,
  FormNumberField,
  FormTextField,
} from '@/shared/ui/formFields';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import {SelectField} from '@/shared/ui/SelectField';
import {useCompanyForm} from '../model/useCompanyForm';
import {ReadOnlyField} from './ReadOnlyField';
import {SettingsFormScreen} from './SettingsFormScreen';

const companyFormSchema = companySettingsSchema
  .omit({
    distanceMode: true,
    distanceLimitM: true,
    shiftStart: true,
    shiftEnd: true,
    minutesPerStop: true,
  })
  .extend({
    // The editor holds null while its text is not a point.
    homeDepot: latLngSchema.nullable().pipe(latLngSchema),
  });

const REGIONAL_FIELDS = [
  {name: 'country', listName: 'countries', icon: 'earth'},
  {name: 'timeZone', listName: 'timeZones', icon: 'clock-outline'},
  {name: 'currency', listName: 'currencies', icon: 'cash'},
] as const;

function CompanyDetails(): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const {data: options} = useRegionalOptions();
  const weekdays = useWeekdayOptions();
  return (
    <>
      <ReadOnlyField label={t('records.name')} value={company.name} />
      <ReadOnlyField label={t('records.user.phone')} value={company.phone} />
      <ReadOnlyField
        label={t('companyForm.depot')}
        value={formatCoordinates(company.homeDepot)}
      />
      {REGIONAL_FIELDS.map(({name, listName}) => (
        <ReadOnlyField
          key={name}
          label={t(`companyForm.${name}`)}
          value={getOptionLabel(options?.[listName], company[name])}
        />
      ))}
      <ReadOnlyField
        label={t('companyForm.unitSystem')}
        value={t(`companyForm.unitSystems.${company.unitSystem}`)}
      />
      <ReadOnlyField
        label={t('companyForm.firstWeekday')}
        value={getOptionLabel(weekdays, String(company.firstWeekday))}
      />
      <ReadOnlyField
        label={t('companyForm.locale')}
        value={t(`settings.languages.${company.locale}`)}
      />
      <ReadOnlyField
        label={t('companyForm.maxAttempts')}
        value={String(company.maxAttempts)}
      />
    </>
  );
}

export function CompanyFormScreen(): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const optionsQuery = useRegionalOptions();
  const weekdays = useWeekdayOptions();
  const form = useCompanyForm({
    schema: companyFormSchema,
    defaultValues: company,
  });
  const {control} = form;

  return (
    <SettingsFormScreen
      title={t('companyForm.title')}
      form={form}
      readOnlyContent={<CompanyDetails />}>
      <FormCard>
        <FormTextField
          control={control}
          name="name"
          label={t('records.name')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('records.user.phone')}
          hint={t('publicPages.phoneHint')}
          icon="phone-outline"
          inputMode="tel"
        />
      </FormCard>
      <Section title={t('companyForm.depot')}>
        <FormField control={control} name="homeDepot">
          {field => (
            <PointEditor {...field} fallbackCenter={company.homeDepot} />
          )}
        </FormField>
      </Section>
      <Section title={t('companyForm.region')}>
        <FormCard>
          <QueryView query={optionsQuery}>
            {options =>
              REGIONAL_FIELDS.map(({name, listName, icon}) => (
                <FormField key={name} control={control} name={name}>
                  {field => (
                    <SelectField
                      {...field}
                      label={t(`companyForm.${name}`)}
                      hint={t(`companyForm.hints.${name}`)}
                      icon={icon}
                      placeholder={field.value}
                      options={options[listName]}
                    />
                  )}
                </FormField>
              ))
            }
          </QueryView>
          <FormField control={control} name="unitSystem">
            {field => (
              <SelectField
                {...field}
                label={t('companyForm.unitSystem')}
                icon="scale"
                options={UNIT_SYSTEMS.map(value => ({
                  value,
                  label: t(`companyForm.unitSystems.${value}`),
                }))}
              />
            )}
          </FormField>
          <FormField control={control} name="firstWeekday">
            {({value, onChange}) => (
              <SelectField
                label={t('companyForm.firstWeekday')}
                icon="calendar-week-begin"
                options={weekdays}
                value={String(value)}
                onChange={weekday => onChange(Number(weekday))}
              />
            )}
          </FormField>
          <FormField control={control} name="locale">
            {field => (
              <SelectField
                {...field}
                label={t('companyForm.locale')}
                hint={t('companyForm.hints.locale')}
                icon="translate"
                options={LOCALES.map(value => ({
                  value,
                  label: t(`settings.languages.${value}`),
                }))}
              />
            )}
          </FormField>
        </FormCard>
      </Section>
      <FormCard>
        <FormNumberField
          control={control}
          name="maxAttempts"
          label={t('companyForm.maxAttempts')}
          hint={t('companyForm.hints.maxAttempts')}
          icon="repeat"
          inputMode="numeric"
        />
      </FormCard>
    </SettingsFormScreen>
  );
}
