import {
  CANCELLATION_REASONS,
  type Cancellation,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {OptionList} from '@/shared/ui/OptionSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useCancellationForm} from '../model/useCancellationForm';
import {CanceledBoxesNotice} from './CanceledBoxesNotice';
import {ChargeChoice} from './ChargeChoice';

interface CancelShipmentSheetProps extends SheetProps {
  shipment: ShipmentWithBoxes;
  initialReason?: Cancellation['reason'];
  onCanceled?: () => void;
}

export function CancelShipmentSheet({
  shipment: {id, trackingCode, state, boxes},
  initialReason = 'withdrawn',
  isOpen,
  onClose,
  onCanceled,
}: CancelShipmentSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = useCancellationForm(
    id,
    initialReason,
    () => {
      onClose();
      onCanceled?.();
    },
  );
  const canWriteOff = usePermission('resolveReview');
  const reason = useWatch({control, name: 'reason'});
  const isCollected = state === 'picked';

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('cancellation.title', {trackingCode})}
      message={t(
        isCollected ? 'cancellation.collectedMessage' : 'cancellation.message',
      )}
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
      {isCollected && (
        <FormField control={control} name="isCharged">
          {({value = true, onChange}) => (
            <ChargeChoice isCharged={value} onChange={onChange} />
          )}
        </FormField>
      )}
      <CanceledBoxesNotice
        boxes={boxes}
        reason={reason}
        canWriteOff={canWriteOff}
      />
    </ConfirmSheet>
  );
}
