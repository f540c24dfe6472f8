import type {ShipmentWithBoxes} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormNumberField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {usePickupCorrectionForm} from '../model/usePickupCorrectionForm';

interface PickupCorrectionSheetProps extends SheetProps {
  shipment: ShipmentWithBoxes;
  onCorrected: () => void;
}

export function PickupCorrectionSheet({
  shipment,
  isOpen,
  onClose,
  onCorrected,
}: PickupCorrectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = usePickupCorrectionForm(
    shipment,
    () => {
      onClose();
      onCorrected();
    },
  );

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
        measure="weightLb"
        label={t('shipmentField.weightLb')}
      />
      <FormNumberField
        control={control}
        name="volumeFt3"
        measure="volumeFt3"
        label={t('shipmentField.volumeFt3')}
      />
    </ConfirmSheet>
  );
}
