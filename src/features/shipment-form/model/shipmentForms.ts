import {
  editableShipmentSchema,
  idSchema,
  listChangedFields,
  shipmentEndpoints,
  shipmentFields,
  type ShipmentDetail,
} from '@tramo/domain';
import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useCompany} from '@/entities/company/model/useCompany';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';

const creationSchema = editableShipmentSchema.extend({
  clientId: idSchema,
  type: shipmentFields.type,
  trackingCode: shipmentFields.trackingCode,
});

export type ShipmentValues = z.output<typeof editableShipmentSchema>;

interface ShipmentForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submitForm: () => void;
  isSaving: boolean;
}

export function useNewShipmentForm(): ShipmentForm<
  z.output<typeof creationSchema>
> {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useSchemaForm(creationSchema, {
    clientId: '',
    type: 'delivery',
    trackingCode: '',
    recipientName: '',
    phone: '',
    addressText: '',
    postalCode: '',
    notes: '',
    instructionId: null,
    serviceDate: useCompany().today,
    boxCount: 1,
    weightLb: 0,
    volumeFt3: 0,
  });
  const mutation = useApiMutation(shipmentEndpoints.create, {
    onSuccess: ({id}) => navigation.replace('ShipmentDetail', {shipmentId: id}),
    onError(error) {
      if (hasErrorCode(error, 'code_in_use')) {
        form.setError(
          'trackingCode',
          {message: translateError(t, error)},
          {shouldFocus: true},
        );
      } else {
        showToast(translateError(t, error), 'danger');
      }
    },
  });
  return {
    form,
    submitForm: () => void form.handleSubmit(body => mutation.mutate({body}))(),
    isSaving: mutation.isPending,
  };
}

export function useShipmentEditForm(
  shipment: ShipmentDetail,
): ShipmentForm<ShipmentValues> {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [initialShipment] = useState(shipment);
  const form = useSchemaForm(editableShipmentSchema, initialShipment);
  const mutation = useApiMutation(shipmentEndpoints.update, {
    onSuccess() {
      showToast(t('shipmentForm.saved'));
      navigation.goBack();
    },
  });

  // Sending only the edited fields keeps what another user changed meanwhile.
  function saveChanges(values: ShipmentValues): void {
    const body = Object.fromEntries(
      listChangedFields(initialShipment, values).map(field => [
        field,
        values[field],
      ]),
    );
    mutation.mutate({params: {id: shipment.id}, body});
  }

  return {
    form,
    submitForm: () => void form.handleSubmit(saveChanges)(),
    isSaving: mutation.isPending,
  };
}
