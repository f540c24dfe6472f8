import type {Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PaymentFields} from '@/entities/cash/ui/PaymentFields';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {usePaymentCorrectionForm} from '../model/usePaymentCorrectionForm';

interface PaymentCorrectionSheetProps extends SheetProps {
  proof: Proof;
  onCorrected?: () => void;
}

export function PaymentCorrectionSheet({
  proof,
  onCorrected,
  ...sheetProps
}: PaymentCorrectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = usePaymentCorrectionForm(
    proof,
    () => {
      sheetProps.onClose();
      onCorrected?.();
    },
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('review.action.correctPayment')}
      message={t('payment.correctionMessage')}
      confirmButton={{
        label: t('common.save'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormField control={control} name="payment">
        {field => (
          <PaymentFields
            {...field}
            amountDue={null}
            currency={proof.currency}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="reason"
        label={t('voidProof.reason')}
      />
    </ConfirmSheet>
  );
}
