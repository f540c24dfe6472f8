import {listRateUnits} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CurrencyField} from '@/entities/company/ui/CurrencyField';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {RateDateField} from '@/entities/settlement/ui/RateDateField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {SelectField} from '@/shared/ui/SelectField';
import {useRateForm} from '../model/useRateForm';
import {ConditionFields} from './ConditionFields';

export function RateFormScreen({
  route: {params},
}: ScreenProps<'RateForm'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {formatConditions} = useSettlementFormatters();
  const company = useCompany();
  const form = useRateForm(params);
  const {control} = form;
  const {party, mode} = params;

  return (
    <FormScreen
      title={t(`rateForm.title.${mode}`)}
      subtitle={party.partyName}
      form={form}>
      {params.mode !== 'create' && (
        <Banner
          tone="brand"
          icon="tag-outline"
          title={joinDetails(
            t(`rateUnit.${params.rate.unit}.name`),
            formatConditions(params.rate, params.rate.unit),
            formatAmount(params.rate.amount, params.rate.currency),
          )}
          message={t(`rateForm.effect.${params.mode}`)}
        />
      )}
      <FormCard>
        {mode === 'create' && (
          <FormField control={control} name="unit">
            {field => (
              <SelectField
                {...field}
                onChange={form.selectUnit}
                label={t('rateForm.unit')}
                hint={t(`rateUnit.${field.value}.explanation`)}
                options={listRateUnits(company.unitSystem).map(unit => ({
                  value: unit,
                  label: t(`rateUnit.${unit}.name`),
                  description: t(`rateUnit.${unit}.explanation`),
                }))}
              />
            )}
          </FormField>
        )}
        {mode !== 'end' && (
          <>
            <FormField control={control} name="amount">
              {field => (
                <AmountField
                  {...field}
                  currency={form.currency}
                  label={t('rateForm.amount')}
                  hint={t('rateForm.amountHint')}
                  error={field.error && t('rateForm.amountInvalid')}
                />
              )}
            </FormField>
            {party.currency === null && (
              <FormField control={control} name="currency">
                {field => (
                  <CurrencyField
                    {...field}
                    value={form.currency}
                    label={t('rateForm.currency')}
                    hint={t('rateForm.currencyHint')}
                  />
                )}
              </FormField>
            )}
            {party.currency !== null && party.currency !== company.currency && (
              <Banner
                tone="warning"
                icon="cash"
                title={t('errors.rate_currency_mismatch', {
                  currency: party.currency,
                })}
              />
            )}
            <FormField control={control} name="effectiveFrom">
              {field => (
                <RateDateField
                  {...field}
                  label={t('rateForm.firstDay')}
                  noDateLabel={
                    mode === 'change' ? undefined : t('rates.allUnsettledWork')
                  }
                />
              )}
            </FormField>
          </>
        )}
        {mode !== 'change' && (
          <FormField control={control} name="effectiveTo">
            {field => (
              <RateDateField
                {...field}
                label={t('rateForm.lastDay')}
                noDateLabel={t('rateForm.noEnd')}
              />
            )}
          </FormField>
        )}
      </FormCard>
      {(mode === 'create' || mode === 'correct') && (
        <ConditionFields form={form} partyType={party.partyType} />
      )}
    </FormScreen>
  );
}
