import {RATE_UNITS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {RateDateField} from '@/entities/settlement/ui/RateDateField';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {SelectField} from '@/shared/ui/SelectField';
import {TextField} from '@/shared/ui/TextField';
import {useRateForm} from '../model/useRateForm';

export function RateFormScreen({
  route: {params},
}: ScreenProps<'RateForm'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useSettlementFormatters();
  const {form, saveRate, isSaving} = useRateForm(params);
  const {control, formState} = form;
  const {party, mode} = params;

  return (
    <FormScreen
      title={t(`rateForm.title.${mode}`)}
      subtitle={party.partyName}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isBusy={isSaving}
          onPress={saveRate}
        />
      }>
      {params.mode !== 'create' ? (
        <Banner
          tone="brand"
          icon="tag-outline"
          title={joinDetails(
            t(`rateUnit.${params.rate.unit}.name`),
            formatAmount(params.rate.amount, params.rate.currency),
          )}
          message={t(`rateForm.effect.${params.mode}`)}
        />
      ) : (
        <FormField control={control} name="unit">
          {field => (
            <SelectField
              {...field}
              label={t('rateForm.unit')}
              hint={t(`rateUnit.${field.value}.explanation`)}
              options={RATE_UNITS.map(unit => ({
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
            {({value, onChange, error}) => (
              <TextField
                label={t('rateForm.amount')}
                hint={t('rateForm.amountHint')}
                inputMode="decimal"
                selectTextOnFocus
                value={value}
                onChangeText={onChange}
                error={error && t('rateForm.amountInvalid')}
              />
            )}
          </FormField>
          {party.currency === null && (
            <FormTextField
              control={control}
              name="currency"
              label={t('rateForm.currency')}
              hint={t('rateForm.currencyHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={3}
            />
          )}
          <FormField control={control} name="effectiveFrom">
            {({value = null, onChange}) => (
              <RateDateField
                label={t('rateForm.firstDay')}
                noDateLabel={
                  mode === 'change' ? undefined : t('rates.allUnsettledWork')
                }
                value={value}
                onChange={onChange}
              />
            )}
          </FormField>
        </>
      )}
      {mode !== 'change' && (
        <FormField control={control} name="effectiveTo">
          {({value = null, onChange}) => (
            <RateDateField
              label={t('rateForm.lastDay')}
              noDateLabel={t('rateForm.noEnd')}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
    </FormScreen>
  );
}
