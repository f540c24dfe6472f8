import {
  pickupCorrectionSchema,
  reviewEndpoints,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormNumberField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';

interface PickupCorrectionSheetProps extends SheetProps {
  shipment: ShipmentWithBoxes;
  onCorrected: () => void;
}

export function PickupCorrectionSheet({
  shipment: {id, boxes, weightLb, volumeFt3},
  isOpen,
  onClose,
  onCorrected,
}: PickupCorrectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {control, isSaving, submitForm} = useApiForm({
    schema: pickupCorrectionSchema,
    defaultValues: {
      boxCount: boxes.filter(box => box.state !== 'expected').length,
      weightLb,
      volumeFt3,
    },
    endpoint: reviewEndpoints.correctPickup,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      onClose();
      showToast(t('review.pickupCorrected'));
      onCorrected();
    },
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('review.action.correctPickup')}
      message={t('review.correctionMessage')}
      confirmButton={{
        label: t('common.save'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormNumberField
        control={control}
        name="boxCount"
        label={t('shipmentField.boxCount')}
        inputMode="numeric"
      />
      <FormNumberField
        control={control}
        name="weightLb"
        label={t('shipmentField.weightLb')}
      />
      <FormNumberField
        control={control}
        name="volumeFt3"
        label={t('shipmentField.volumeFt3')}
      />
    </ConfirmSheet>
  );
}
