import {newAdjustmentSchema, settlementEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {typedAmountSchema} from '@/entities/settlement/model/typedAmountSchema';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {Chip} from '@/shared/ui/Chip';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {Row} from '@/shared/ui/layout';
import type {SheetProps} from '@/shared/ui/Sheet';
import {TextField} from '@/shared/ui/TextField';

const SIGNS = ['plus', 'minus'] as const;

// The sign is a field of its own, because the decimal keypad of iOS has no minus.
const adjustmentFormSchema = newAdjustmentSchema.extend({
  sign: z.enum(SIGNS),
  amount: typedAmountSchema.pipe(newAdjustmentSchema.shape.amount),
});

export function AdjustmentSheet({
  settlementId,
  ...sheetProps
}: SheetProps & {settlementId: string}): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, reset} = useSchemaForm(adjustmentFormSchema, {
    sign: 'plus',
    amount: '',
    desc: '',
  });
  const addition = useApiMutation(settlementEndpoints.addAdjustment, {
    onSuccess() {
      sheetProps.onClose();
      reset();
    },
  });
  const submitForm = handleSubmit(({sign, amount, desc}) =>
    addition.mutate({
      params: {id: settlementId},
      body: {desc, amount: sign === 'minus' ? `-${amount}` : amount},
    }),
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('adjustment.add')}
      confirmButton={{
        label: t('common.save'),
        isBusy: addition.isPending,
        onPress: () => void submitForm(),
      }}>
      <FormField control={control} name="sign">
        {({value, onChange}) => (
          <Row wrap>
            {SIGNS.map(sign => (
              <Chip
                key={sign}
                icon={sign}
                label={t(`adjustment.sign.${sign}`)}
                isSelected={sign === value}
                onPress={() => onChange(sign)}
              />
            ))}
          </Row>
        )}
      </FormField>
      <FormField control={control} name="amount">
        {({value, onChange, error}) => (
          <TextField
            label={t('adjustment.amount')}
            inputMode="decimal"
            value={value}
            onChangeText={onChange}
            error={error && t('adjustment.amountInvalid')}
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
