import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {ADJUSTMENT_SIGNS, useAdjustmentForm} from '../model/useAdjustmentForm';

export function AdjustmentSheet({
  settlementId,
  currency,
  ...sheetProps
}: SheetProps & {settlementId: string; currency: string}): ReactElement {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = useAdjustmentForm(
    settlementId,
    sheetProps.onClose,
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('adjustment.add')}
      confirmButton={{
        label: t('common.save'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormField control={control} name="sign">
        {field => (
          <ChipGroup
            {...field}
            options={ADJUSTMENT_SIGNS.map(sign => ({
              value: sign,
              icon: sign,
              label: t(`adjustment.sign.${sign}`),
            }))}
          />
        )}
      </FormField>
      <FormField control={control} name="amount">
        {field => (
          <AmountField
            {...field}
            currency={currency}
            label={t('adjustment.amount')}
            error={field.error && t('adjustment.amountInvalid')}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="desc"
        label={t('adjustment.description')}
        hint={t('adjustment.descriptionHint')}
      />
    </ConfirmSheet>
  );
}
