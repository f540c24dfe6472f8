import {
  cashEndpoints,
  paymentCorrectionSchema,
  type PaymentCorrection,
  type Proof,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {createPaymentInputSchema} from '@/shared/lib/paymentInput';
import {useToast} from '@/shared/services/storeHooks';

const formSchema = paymentCorrectionSchema.extend({
  payment: createPaymentInputSchema(null),
});

export function usePaymentCorrectionForm(
  {id, collection, amountDue}: Proof,
  onCorrected: () => void,
): ApiForm<z.input<typeof formSchema>, PaymentCorrection> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: formSchema,
    defaultValues: {
      payment: {
        method: collection?.method ?? null,
        otherAmount: collection?.amount ?? amountDue ?? '',
      },
      reason: '',
    },
    endpoint: cashEndpoints.correctPayment,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      showToast(t('payment.corrected'));
      onCorrected();
    },
  });
}
