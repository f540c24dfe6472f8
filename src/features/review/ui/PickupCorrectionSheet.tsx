import {
  pickupCorrectionSchema,
  reviewEndpoints,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useToast} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormNumberField} from '@/shared/ui/formFields';

interface PickupCorrectionSheetProps {
  shipment: ShipmentWithBoxes;
  isOpen: boolean;
  onClose: () => void;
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
  const {control, handleSubmit} = useSchemaForm(pickupCorrectionSchema, {
    boxCount: boxes.filter(box => box.state !== 'expected').length,
    weightLb,
    volumeFt3,
  });
  const mutation = useApiMutation(reviewEndpoints.correctPickup, {
    onSuccess() {
      onClose();
      showToast(t('review.pickupCorrected'));
      onCorrected();
    },
  });
  const submitForm = handleSubmit(body =>
    mutation.mutate({params: {id}, body}),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('review.action.correctPickup')}
      message={t('review.correctionMessage')}
      confirmButton={{
        label: t('common.save'),
        isBusy: mutation.isPending,
        onPress: () => void submitForm(),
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
