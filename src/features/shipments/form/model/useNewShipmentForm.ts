import {
  editableShipmentSchema,
  optionalTrackingCodeSchema,
  shipmentEndpoints,
} from '@tramo/domain';
import type {z} from 'zod';
import {useCompany} from '@/entities/company/model/useCompany';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useAppNavigation} from '@/shared/navigation/screens';

const creationSchema = editableShipmentSchema.extend({
  trackingCode: optionalTrackingCodeSchema,
});

export function useNewShipmentForm(): ApiForm<z.output<typeof creationSchema>> {
  const navigation = useAppNavigation();
  const {today} = useCompany();

  return useApiForm({
    schema: creationSchema,
    defaultValues: {
      clientId: '',
      type: 'delivery',
      trackingCode: '',
      recipientName: '',
      phone: '',
      addressText: '',
      postalCode: '',
      zoneId: null,
      notes: '',
      instructionId: null,
      serviceDate: today,
      windowStart: null,
      windowEnd: null,
      collectAmount: null,
      boxCount: 1,
      weightLb: 0,
      volumeFt3: 0,
    },
    endpoint: shipmentEndpoints.create,
    buildRequest: body => ({body}),
    onSuccess({id}) {
      if (navigation.isFocused()) {
        navigation.replace('ShipmentDetail', {shipmentId: id});
      }
    },
  });
}
