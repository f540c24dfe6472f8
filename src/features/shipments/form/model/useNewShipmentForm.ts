import {
  editableShipmentSchema,
  getDrivingDate,
  optionalTrackingCodeSchema,
  shipmentEndpoints,
  type ShipmentDetail,
  type ShipmentType,
} from '@tramo/domain';
import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {
  useShipmentAssignment,
  type ShipmentAssignment,
} from '@/entities/route/model/useShipmentAssignment';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {ShipmentParams} from '@/shared/navigation/shipmentParams';
import {useCompany} from '@/shared/services/SessionContext';

const creationSchema = editableShipmentSchema.extend({
  trackingCode: optionalTrackingCodeSchema,
});

interface NewShipmentForm extends ApiForm<z.output<typeof creationSchema>> {
  type: ShipmentType;
  assignment: ShipmentAssignment;
}

export function useNewShipmentForm({
  route,
  type = 'delivery',
}: ShipmentParams['NewShipment'] = {}): NewShipmentForm {
  const navigation = useAppNavigation();
  const {today} = useCompany();

  function openShipment(shipmentId: string): void {
    if (navigation.isFocused()) {
      navigation.replace('ShipmentDetail', {shipmentId});
    }
  }

  /** A shipment that could not be given to its driver is saved all the same, and its screen offers that again. */
  function handleCreation(shipment: ShipmentDetail): void {
    if (assignment.driverId) {
      assignment.assignShipment(shipment, () => openShipment(shipment.id));
    } else {
      openShipment(shipment.id);
    }
  }

  const form = useApiForm({
    schema: creationSchema,
    defaultValues: {
      clientId: '',
      type,
      trackingCode: '',
      recipientName: '',
      phone: '',
      addressText: '',
      postalCode: '',
      zoneId: null,
      notes: '',
      instructionId: null,
      serviceDate: route ? getDrivingDate(route, today) : today,
      windowStart: null,
      windowEnd: null,
      collectAmount: null,
      boxCount: 1,
      weightLb: 0,
      volumeFt3: 0,
    },
    endpoint: shipmentEndpoints.create,
    buildRequest: body => ({body}),
    onSuccess: handleCreation,
  });
  const [currentType, serviceDate] = useWatch({
    control: form.control,
    name: ['type', 'serviceDate'],
  });
  const assignment = useShipmentAssignment(serviceDate, route);

  return {
    ...form,
    isSaving: form.isSaving || assignment.isAssigning,
    type: currentType,
    assignment,
  };
}
