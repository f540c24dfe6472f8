import {
  canEditShipmentField,
  editableShipmentSchema,
  isShipmentCompleted,
  shipmentEndpoints,
  type EditableShipmentField,
  type ShipmentDetail,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {selectChangedFields} from '@/shared/lib/selectChangedFields';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {usePermission} from '@/shared/services/storeHooks';

export type ShipmentValues = z.output<typeof editableShipmentSchema>;

interface ShipmentEditForm extends ApiForm<ShipmentValues> {
  /** A field that locks while the form is open stays visible, to show the server's refusal. */
  canEditField: (field: EditableShipmentField) => boolean;
}

export function useShipmentEditForm(
  shipment: ShipmentDetail,
): ShipmentEditForm {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const [initialShipment] = useState(shipment);
  const canResolveReview = usePermission('resolveReview');
  const isBoxCountForbidden =
    isShipmentCompleted(initialShipment) && !canResolveReview;
  const form = useApiForm({
    schema: editableShipmentSchema,
    defaultValues: initialShipment,
    endpoint: shipmentEndpoints.update,
    buildRequest: values => ({
      params: {id: shipment.id},
      body: selectChangedFields(initialShipment, values),
    }),
    onSuccess: () => exitScreen(t('shipmentForm.saved')),
  });

  return {
    ...form,
    canEditField: field =>
      canEditShipmentField(initialShipment, field) &&
      !(field === 'boxCount' && isBoxCountForbidden),
  };
}
