import {
  canEditShipmentField,
  countRemovedReceivedBoxes,
  editableShipmentSchema,
  isPostponement,
  isShipmentCompleted,
  shipmentEndpoints,
  type EditableShipmentField,
  type Route,
  type ShipmentDetail,
} from '@tramo/domain';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useCompany} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {useRouteAreaCheck} from './useRouteAreaCheck';

export type ShipmentValues = z.output<typeof editableShipmentSchema>;

/** The question before a save that deletes received boxes. */
export interface BoxRemoval {
  sheet: Disclosure;
  boxCount: number;
  confirmRemoval: () => void;
}

interface ShipmentEditForm extends ApiForm<ShipmentValues> {
  /** A field that locks while the form is open stays visible, to show the server's refusal. */
  canEditField: (field: EditableShipmentField) => boolean;
  boxRemoval: BoxRemoval;
  isPostponed: boolean;
  /** Set after saving an address that is outside the area of this route. */
  leftRoute: Route | null;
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
  const removalSheet = useDisclosure();
  const {today} = useCompany();
  const {leftRoute, checkRouteArea} = useRouteAreaCheck(initialShipment);
  const form = useApiForm({
    schema: editableShipmentSchema,
    defaultValues: initialShipment,
    endpoint: shipmentEndpoints.update,
    buildRequest: (values, changes) => ({
      params: {id: shipment.id},
      body: {
        ...changes,
        removeReceivedBoxes:
          countRemovedReceivedBoxes(shipment, values.boxCount) > 0,
      },
    }),
    onSuccess: savedShipment =>
      checkRouteArea(savedShipment, () => exitScreen(t('shipmentForm.saved'))),
  });
  const serviceDate = useWatch({control: form.control, name: 'serviceDate'});
  const removedBoxCount = countRemovedReceivedBoxes(
    shipment,
    useWatch({control: form.control, name: 'boxCount'}),
  );

  return {
    ...form,
    isDirty: form.isDirty && !leftRoute,
    isPostponed: isPostponement(initialShipment, serviceDate, today),
    leftRoute,
    submitForm:
      removedBoxCount > 0
        ? () => void form.handleSubmit(removalSheet.open)()
        : form.submitForm,
    boxRemoval: {
      sheet: removalSheet,
      boxCount: removedBoxCount,
      confirmRemoval() {
        removalSheet.close();
        form.submitForm();
      },
    },
    canEditField: field =>
      canEditShipmentField(initialShipment, field) &&
      !(field === 'boxCount' && isBoxCountForbidden),
  };
}
