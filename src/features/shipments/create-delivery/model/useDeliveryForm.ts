import {
  getDeliveryTrackingCode,
  pickupDeliverySchema,
  reviewEndpoints,
  type PickupDelivery,
  type Shipment,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';

export function useDeliveryForm(
  pickup: Shipment,
  onCreated: (delivery: ShipmentWithBoxes) => void,
): ApiForm<z.input<typeof pickupDeliverySchema>, PickupDelivery> {
  return useApiForm({
    schema: pickupDeliverySchema,
    defaultValues: {
      trackingCode: getDeliveryTrackingCode(pickup),
      recipientName: '',
      phone: '',
      addressText: '',
      postalCode: '',
      notes: '',
    },
    endpoint: reviewEndpoints.createDelivery,
    buildRequest: body => ({params: {id: pickup.id}, body}),
    onSuccess: onCreated,
  });
}
