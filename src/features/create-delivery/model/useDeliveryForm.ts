import {
  getDeliveryTrackingCode,
  pickupDeliverySchema,
  reviewEndpoints,
  type PickupDelivery,
  type Shipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';

interface DeliveryForm {
  form: UseFormReturn<
    z.input<typeof pickupDeliverySchema>,
    unknown,
    PickupDelivery
  >;
  isDirty: boolean;
  isSaving: boolean;
  submitForm: () => void;
  /** Set once the server has created the delivery. */
  delivery: ShipmentWithBoxes | undefined;
}

export function useDeliveryForm(pickup: Shipment): DeliveryForm {
  const form = useSchemaForm(pickupDeliverySchema, {
    trackingCode: getDeliveryTrackingCode(pickup),
    recipientName: '',
    phone: '',
    addressText: '',
    postalCode: '',
    notes: '',
  });
  const mutation = useApiMutation(reviewEndpoints.createDelivery);

  return {
    form,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    submitForm: () =>
      void form.handleSubmit(body =>
        mutation.mutate({params: {id: pickup.id}, body}),
      )(),
    delivery: mutation.data,
  };
}
