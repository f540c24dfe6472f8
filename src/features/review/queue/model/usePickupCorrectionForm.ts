import {
  pickupCorrectionSchema,
  reviewEndpoints,
  type PickupCorrection,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useToast} from '@/shared/services/storeHooks';

export function usePickupCorrectionForm(
  {id, boxes, weightLb, volumeFt3}: ShipmentWithBoxes,
  onCorrected: () => void,
): ApiForm<PickupCorrection> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useApiForm({
    schema: pickupCorrectionSchema,
    defaultValues: {
      boxCount: boxes.filter(box => box.state !== 'expected').length,
      weightLb,
      volumeFt3,
    },
    endpoint: reviewEndpoints.correctPickup,
    buildRequest: body => ({params: {id}, body}),
    onSuccess() {
      showToast(t('review.pickupCorrected'));
      onCorrected();
    },
  });
}
