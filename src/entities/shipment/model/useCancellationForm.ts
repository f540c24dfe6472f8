import {
  cancellationSchema,
  shipmentEndpoints,
  type Cancellation,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

export function useCancellationForm(
  shipmentId: string,
  initialReason: Cancellation['reason'],
  onCanceled: () => void,
): ApiForm<z.input<typeof cancellationSchema>, Cancellation> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: cancellationSchema,
    defaultValues: {reason: initialReason, receiverName: ''},
    endpoint: shipmentEndpoints.cancel,
    buildRequest: body => ({params: {id: shipmentId}, body}),
    onSuccess() {
      showToast(t('cancellation.done'));
      onCanceled();
    },
  });
}
