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
import {useApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {OptionList} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';

interface CancelShipmentSheetProps extends SheetProps {
  shipment: Pick<Shipment, 'id' | 'trackingCode'>;
  initialReason?: Cancellation['reason'];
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
  const {control, isSaving, submitForm} = useApiForm({
    schema: cancellationSchema,
    defaultValues: {reason: initialReason, receiverName: ''},
    endpoint: shipmentEndpoints.cancel,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      onClose();
      showToast(t('cancellation.done'));
      onCanceled?.();
    },
  });
  const reason = useWatch({control, name: 'reason'});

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
        isBusy: isSaving,
        onPress: submitForm,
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
