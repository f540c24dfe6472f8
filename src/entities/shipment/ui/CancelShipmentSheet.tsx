import {
  CANCELLATION_REASONS,
  cancellationSchema,
  shipmentEndpoints,
  type Cancellation,
  type Shipment,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {OptionList} from '@/shared/ui/OptionSheet';

interface CancelShipmentSheetProps {
  shipment: Pick<Shipment, 'id' | 'trackingCode'>;
  initialReason?: Cancellation['reason'];
  isOpen: boolean;
  onClose: () => void;
  onCanceled?: () => void;
}

export function CancelShipmentSheet({
  shipment: {id, trackingCode},
  initialReason = 'withdrawn',
  isOpen,
  onClose,
  onCanceled,
}: CancelShipmentSheetProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {control, handleSubmit} = useSchemaForm(cancellationSchema, {
    reason: initialReason,
    receiverName: '',
  });
  const reason = useWatch({control, name: 'reason'});
  const mutation = useApiMutation(shipmentEndpoints.cancel, {
    onSuccess() {
      onClose();
      showToast(t('cancellation.done'));
      onCanceled?.();
    },
  });
  const submitForm = handleSubmit(body =>
    mutation.mutate({params: {id}, body}),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cancellation.title', {trackingCode})}
      message={t('cancellation.message')}
      cancelLabel={t('cancellation.keep')}
      confirmButton={{
        variant: 'danger',
        label: t('cancellation.confirm'),
        isBusy: mutation.isPending,
        onPress: () => void submitForm(),
      }}>
      <FormField control={control} name="reason">
        {({value, onChange}) => (
          <OptionList
            options={CANCELLATION_REASONS.map(option => ({
              value: option,
              label: t(`cancellation.reasons.${option}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      {reason === 'returned_to_client' && (
        <FormTextField
          control={control}
          name="receiverName"
          label={t('cancellation.receiverName')}
          autoCapitalize="words"
        />
      )}
    </ConfirmSheet>
  );
}
