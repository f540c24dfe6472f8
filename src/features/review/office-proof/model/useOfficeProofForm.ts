import {
  getAmountDue,
  officeProofSchema,
  proofEndpoints,
  type OfficeProof,
  type Shipment,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {
  createPaymentInputSchema,
  EMPTY_PAYMENT_INPUT,
  type PaymentInput,
} from '@/shared/lib/paymentInput';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

type FormValues = Omit<OfficeProof, 'payment'> & {payment: PaymentInput};

export function useOfficeProofForm(
  shipment: Shipment,
): ApiForm<FormValues, Required<OfficeProof>> {
  const {id, recipientName} = shipment;
  const {t} = useTranslation();
  const exitScreen = useScreenExit();

  return useApiForm({
    schema: officeProofSchema.extend({
      payment: createPaymentInputSchema(getAmountDue(shipment)),
    }),
    defaultValues: {
      receiverName: recipientName,
      reason: '',
      payment: EMPTY_PAYMENT_INPUT,
    },
    endpoint: proofEndpoints.createOfficeProof,
    buildRequest: body => ({params: {id}, body}),
    onSuccess: () => exitScreen(t('officeProof.done')),
  });
}
